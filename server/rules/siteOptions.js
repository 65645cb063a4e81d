// Intl lists these zones under names that the IANA database has since replaced.
const RENAMED = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};
const currentName = (name) => RENAMED[name] ?? name;

export const timeZones = [...new Set([...Intl.supportedValuesOf('timeZone').map(currentName), 'UTC'])].sort();

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
export const currencies = Intl.supportedValuesOf('currency').map((code) => ({ code, name: currencyNames.of(code) }));

export const isCurrency = (code) => currencies.some((currency) => currency.code === code);

/** A zone's current IANA name, or null. Abbreviations are refused: Intl takes BST for Bangladesh. */
export function timeZoneNamed(typed) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    return typed.includes('/') || timeZone === 'UTC' ? currentName(timeZone) : null;
  } catch {
    return null;
  }
}
