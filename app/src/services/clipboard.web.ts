export const copyText = (text: string) => navigator.clipboard.writeText(text);

export const pastedText = () => navigator.clipboard.readText();
