const HANDLE = /^@?\s*([a-z0-9._]{1,30})$/;
const INSTAGRAM_LINK = /^(?:https?:\/\/)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)(?:[/?#]|$)/;
const PROFILE_PATH = /^(?:_u\/)?@?([a-z0-9._]{1,30})(?:\/profilecard)?\/?(?:[?#].*)?$/;

/** The handle in "@Lee", "lee" or a link to the profile; undefined for anything else. */
export function instagramHandle(text: string): string | undefined {
  const typed = text.trim().toLowerCase();
  return INSTAGRAM_LINK.test(typed) ? handleInLink(typed) : HANDLE.exec(typed)?.[1];
}

export function handleInLink(url: string): string | undefined {
  const link = url.trim().toLowerCase();
  const site = INSTAGRAM_LINK.exec(link);
  return site ? PROFILE_PATH.exec(link.slice(site[0].length))?.[1] : undefined;
}

export function instagramProfileUrl(handle: string): string {
  return `https://www.instagram.com/${encodeURIComponent(handle)}/`;
}
