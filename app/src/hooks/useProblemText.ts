import type { Problem } from '@fire/core';
import { useCallback } from 'react';
import { usePreferences } from '../contexts/PreferencesContext';
import { problemText } from '../utils/problemText';

export function useProblemText(): (problem: Problem) => string {
  const { language } = usePreferences();
  return useCallback((problem) => problemText(problem, language), [language]);
}
