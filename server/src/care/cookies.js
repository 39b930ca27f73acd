import { MINUTE } from '@maplehound/rules/time';

export const SESSION_COOKIE = 'care_session';
const FLASH_COOKIE = 'care_flash';

// Lax rather than Strict, so that the link in an emergency e-mail opens signed in. Forms check their Origin.
export const cookieOptions = (ctx) => ({
  httpOnly: true,
  sameSite: 'lax',
  path: '/care',
  secure: ctx.settings.publicUrl.startsWith('https:'),
});

export const setFlash = (ctx, response, message) =>
  response.cookie(FLASH_COOKIE, message, { ...cookieOptions(ctx), maxAge: MINUTE });

export function takeFlash(ctx, request, response) {
  const message = request.cookies?.[FLASH_COOKIE];
  if (typeof message !== 'string') return null;
  response.clearCookie(FLASH_COOKIE, cookieOptions(ctx));
  return message;
}
