import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Unit } from '../../api/schema';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useUpdateUser } from '../../users/userQueries';

const UNITS = ['C', 'F'] as const satisfies Unit[];

/** Saves the account's temperature unit at once, independently of the form. */
export function UnitRow(): ReactElement {
  const { t } = useTranslation('cabinets');
  const currentUnit = usePreferencesStore((state) => state.unit);
  const { mutate: updateUser } = useUpdateUser();

  return (
    <SettingsGroup>
      <SettingsRow
        label={t('settings.unit')}
        description={t('settings.unitScope')}
        control={
          <ControlContainer>
            <SegmentedControl
              label={t('settings.unit')}
              options={UNITS.map((value) => ({ value, label: `°${value}` }))}
              value={currentUnit}
              onChange={(unit) => updateUser({ unit })}
            />
          </ControlContainer>
        }
      />
    </SettingsGroup>
  );
}

const ControlContainer = styled.View`
  min-width: 128px;
`;
