// Tells a component that it is inside a map's sheet, where height is scarce.
import { createContext } from 'react';

export const IsInSheetContext = createContext(false);
