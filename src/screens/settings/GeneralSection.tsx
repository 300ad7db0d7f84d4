import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appearance, Unit, User } from '../../api/schema';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup } from '../../components/SettingsRow';
import { LOCALES } from '../../i18n/deviceDefaults';
import { getTimeZoneCity, listTimeZones } from '../../users/timeZones';
import { useUpdateUser } from '../../users/userQueries';
import { OptionRow } from './OptionRow';

const APPEARANCES = ['system', 'light', 'dark'] as const satisfies Appearance[];
const UNITS = ['C', 'F'] as const satisfies Unit[];

export function GeneralSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate: updateUser } = useUpdateUser();
  return (
    <>
      <SectionHeader isMinor title={t('sections.general')} />
      <SettingsGroup>
        <OptionRow
          icon="translate"
          label={t('language')}
          options={LOCALES.map((value) => ({ value, label: t('languageName', { lng: value }) }))}
          value={user.locale}
          onChange={(locale) => updateUser({ locale })}
        />
        <OptionRow
          icon="theme-light-dark"
          label={t('appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
          value={user.appearance}
          onChange={(appearance) => updateUser({ appearance })}
        />
        <OptionRow
          icon="thermometer"
          label={t('unit')}
          options={UNITS.map((value) => ({
            value,
            label: `°${value}`,
            description: t(`units.${value}`),
          }))}
          value={user.unit}
          onChange={(unit) => updateUser({ unit })}
        />
        <OptionRow
          icon="earth"
          label={t('timeZone')}
          description={t('timeZoneDescription')}
          options={listTimeZones(user.timeZone).map((value) => ({
            value,
            label: getTimeZoneCity(value),
            description: value,
          }))}
          value={user.timeZone}
          onChange={(timeZone) => updateUser({ timeZone })}
        />
      </SettingsGroup>
    </>
  );
}
