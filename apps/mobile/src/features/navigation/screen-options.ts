/** Each screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };
