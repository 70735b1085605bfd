const decodePercents = (name: string): string =>
  name.replace(/(?:%[0-9a-f]{2})+/gi, run => {
    try {
      return decodeURIComponent(run);
    } catch {
      return run; // It only looked encoded, as in "100%Beats".
    }
  });

/** The last part of a path. The rest is from somebody's own computer, and holds their user name. */
export const lastPart = (path: string): string =>
  (decodePercents(path).split(/[\\/]/).pop() ?? '')
    .replace(/\p{Cc}/gu, '')
    .normalize()
    .trim()
    .slice(-255)
    .replace(/^\p{Cs}/u, '');

export const withoutExtension = (name: string): string =>
  name.replace(/(?<=.)\.(?=\d*[a-z])[a-z\d]{2,4}$/i, '');

/** The form in which names are compared: no case, accents, punctuation or percent-encoding. */
export const nameKey = (name: string): string =>
  decodePercents(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Whether a visual's text names a picture, as against being a note that the designer wrote. */
export function isPicturePath(text: string): boolean {
  const absolute = /^(?:file:|[a-z]:[\\/]|~?[\\/]).*\.\w{2,4}$/i.test(text);
  const picture = /^.+\.(?:png|jpe?g|gif|bmp|tiff?|webp)$/i.test(text);
  return absolute || (picture && (/[\\/]/.test(text) || !text.includes(' ')));
}
