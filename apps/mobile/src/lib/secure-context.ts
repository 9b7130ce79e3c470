/** The page's address when a browser has it over plain http. Never the case on a phone. */
export const insecureAddress: string | null = null;
