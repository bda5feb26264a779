import {createContext} from 'react';

/** A sheet moves above the keyboard only for its own text input component. */
export const IsInSheetContext = createContext(false);
