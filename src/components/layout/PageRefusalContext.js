import {createContext} from 'react';

/** Holds the function with which the body of a Page says whether the server refused to show it. */
export const PageRefusalContext = createContext(null);
