import { createContext } from 'react';

/** A sheet moves above the keyboard only for the text input of its own library. */
export const IsInSheetContext = createContext(false);
