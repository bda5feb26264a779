import {useState} from 'react';

/**
 * React Native writes `defaultValue` into the input when it or the text color changes. The result therefore stays
 * constant during typing, which protects IME composition, and becomes `currentText` when `textColor` changes.
 */
export function useStableDefaultValue(currentText: string, textColor: string): string {
  const [applied, setApplied] = useState({text: currentText, textColor});
  if (applied.textColor !== textColor) {
    setApplied({text: currentText, textColor});
  }
  return applied.text;
}
