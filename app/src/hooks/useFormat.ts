import { usePreferences } from '../contexts/PreferencesContext';
import { formats, type Format } from '../utils/format';

export function useFormat(): Format {
  return formats[usePreferences().language];
}
