import { loginSchema } from '@maplehound/rules/schemas/account';
import express from 'express';
import { redeemCode, sendCode, spendCodeAllowance } from '../accounts/signInCodes.js';
import { Refusal, invalid } from '../core/errors.js';
import { validate } from '../core/validate.js';
import { SHIFT_LASTS, endShift, findAgent, startShift } from './agents.js';
import { SESSION_COOKIE, cookieOptions } from './cookies.js';
import { renderPage } from './render.js';

const safePath = (path) => (typeof path === 'string' && /^(\/[\w-]+)+$/.test(path) ? path : '/');

// One message for every failure, so that the form does not say whose address belongs to an agent.
const wrongCode = () => invalid({ code: 'That code isn’t right, or no longer works.' });

export function signInRouter(ctx) {
  const show = (request, response, form) =>
    renderPage(ctx, request, response, 'signIn', { title: 'Care team sign-in', ...form });

  async function signIn(request, response, form) {
    const attempt = { ...validate(loginSchema, form.typed), audience: 'agent', networkAddress: request.ip };
    const agent = await findAgent(ctx, attempt.email);
    if (!attempt.code) {
      await spendCodeAllowance(ctx, attempt);
      if (agent) await sendCode(ctx, attempt);
      return show(request, response, { ...form, wantsCode: true });
    }
    await redeemCode(ctx, attempt).catch((error) =>
      Promise.reject(error instanceof Refusal ? wrongCode() : error),
    );
    if (!agent) throw wrongCode();
    response
      .cookie(SESSION_COOKIE, await startShift(ctx, agent.id), { ...cookieOptions(ctx), maxAge: SHIFT_LASTS })
      .redirect(303, `/care${form.next}`);
  }

  return express
    .Router()
    .get('/sign-in', (request, response) =>
      request.agent
        ? response.redirect(303, '/care/')
        : show(request, response, { next: safePath(request.query.next), wantsCode: false }),
    )
    .post('/sign-in', async (request, response) => {
      const typed = request.body ?? {};
      const form = { typed, next: safePath(typed.next), wantsCode: 'code' in typed };
      try {
        await signIn(request, response, form);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        await show(request, response.status(error.status), {
          ...form,
          fields: error.body.fields ?? { email: error.message },
        });
      }
    })
    .post('/sign-out', async (request, response) => {
      if (request.agent) await endShift(ctx, request.cookies[SESSION_COOKIE]);
      response.clearCookie(SESSION_COOKIE, cookieOptions(ctx)).redirect(303, '/care/sign-in');
    });
}
