/** Screen heights in points, by width. */
export const PHONE_HEIGHT_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };

export type PhoneWidth = keyof typeof PHONE_HEIGHT_BY_WIDTH;
