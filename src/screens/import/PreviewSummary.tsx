import Big from 'big.js';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ValueAndCount } from '../../components/items/ValueAndCount';
import { Card, Column, Row } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import type { ImportDraft } from '../../imports/useImportFlow';
import { calculateTotals } from '../../items/itemTotals';

const MAX_CABINET_NAME_COUNT = 3;

export function PreviewSummary(props: {
  draft: ImportDraft;
  onPickFile: () => void;
}): ReactElement {
  const { file, preview } = props.draft;
  const { source, defaults, existingCount, pendingCount, unknownCabinets } = preview;
  const { t } = useTranslation('imports');
  const { pieceCount, subtotals } = useMemo(() => calculateTotals(preview.items), [preview]);
  const amounts = subtotals.length ? subtotals : [{ amount: Big(0), currency: defaults.currency }];
  const cabinetNames = unknownCabinets.slice(0, MAX_CABINET_NAME_COUNT);
  if (unknownCabinets.length > cabinetNames.length) cabinetNames.push('…');

  return (
    <>
      <Card $gap="lg">
        <Row $gap="md">
          <IconTile icon="file-table-outline" />
          <Column $fill>
            <Text variant="bodyStrong" numberOfLines={2} ellipsizeMode="middle">
              {file.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {t(`sources.${source}`)}
            </Text>
          </Column>
          <LinkButton label={t('changeFile')} onPress={props.onPickFile} />
        </Row>
        <ValueAndCount
          value={{ label: t('valueToAdd'), amounts, testID: 'import-value' }}
          count={{ label: t('piecesToAdd'), number: pieceCount, testID: 'import-pieces' }}
        />
      </Card>
      {existingCount > 0 && (
        <Banner icon="content-duplicate" message={t('existing', { count: existingCount })} />
      )}
      {pendingCount > 0 && (
        <Banner icon="truck-outline" message={t('pending', { count: pendingCount })} />
      )}
      {cabinetNames.length > 0 && (
        <Banner
          icon="information-outline"
          message={t('unknownCabinets', { names: cabinetNames.join(', ') })}
        />
      )}
    </>
  );
}
