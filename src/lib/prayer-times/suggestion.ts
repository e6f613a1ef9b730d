import { DEFAULT_PRAYER_SETTINGS, METHOD_IDS, type MethodId, type PrayerSettings } from './settings';

/** Space-separated ISO 3166-1 alpha-2 codes. Every other country gets the default method. */
const COUNTRIES_BY_METHOD_ID: Partial<Record<MethodId, string>> = {
  2:
    'AO BF BI BJ BW CD CF CI CM CV DJ EG ER ET GA GH GM GN GQ GW IQ KE KM LB LR LS ' +
    'LY MG ML MR MU MW MZ NA NE NG RW SC SD SL SN SO SS ST SY SZ TD TG TZ UG ZM ZW',
  3: 'AF BD IN JO OM PK TN',
  4: 'SA YE',
  5: 'AE',
  6: 'GB',
  7: 'CA FR US',
  8: 'KW',
  9: 'QA',
  10: 'BN SG',
  11: 'IR',
  12: 'TR',
  13: 'ID',
  14: 'MY',
  15: 'EH MA',
};
const HANAFI_COUNTRIES = 'AF BD IN KG KZ PK TJ TM UZ';

/** Returns the method and Asr school customary in `countryCode`, or the defaults when it is null or unlisted. */
export function suggestPrayerSettings(
  countryCode: string | null,
): Pick<PrayerSettings, 'methodId' | 'asrSchool'> {
  const includesCountry = (countries: string | undefined): boolean =>
    countryCode !== null &&
    countries !== undefined &&
    countries.split(' ').includes(countryCode.toUpperCase());
  const methodId = METHOD_IDS.find((id) => includesCountry(COUNTRIES_BY_METHOD_ID[id]));
  return {
    methodId: methodId ?? DEFAULT_PRAYER_SETTINGS.methodId,
    asrSchool: includesCountry(HANAFI_COUNTRIES) ? 'hanafi' : 'standard',
  };
}
