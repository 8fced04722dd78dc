/** A phone's field reports no paste before it takes the text, so `onChangeText` has to do. */
export const catchLongPaste = () => undefined;
