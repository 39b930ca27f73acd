import express from 'express';
import { standInPage } from '../page.js';
import { TEST_BANKS, TEST_CARDS } from './processor.js';

const CHOICES = `
<form method="post">
  <% for (const [name, choice] of Object.entries(choices)) { %>
    <button class="choice" name="choice" value="<%= name %>">
      <b><%= choice.label ?? choice.brand + ' ending ' + choice.last4 %></b><small><%= choice.note %></small>
    </button>
  <% } %>
</form>`;

const DONE = '<p>You can close this page and go back to Maplehound.</p>';

/** The pages on which a processor takes card and bank details. */
export function processorPages(processor) {
  const router = express.Router();
  const mount = (path, { title, done, choices, add }) =>
    router
      .route(`/processor/${path}/:userId`)
      .get((_request, response) => response.send(standInPage(CHOICES, { title, choices })))
      .post(express.urlencoded(), async (request, response) => {
        await add(request.params.userId, request.body.choice);
        response.send(standInPage(DONE, { title: done }));
      });

  mount('cards', {
    title: 'Add a card',
    done: 'Your card is added',
    choices: TEST_CARDS,
    add: processor.addCard,
  });
  mount('banks', {
    title: 'Set up your bank',
    done: 'Your bank is set up',
    choices: TEST_BANKS,
    add: processor.addBank,
  });
  return router;
}
