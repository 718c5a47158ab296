import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEmailDraft } from '../../cards/email/buildEmailDraft.js';
import { createTextInput } from '../support/cardInputs.js';

const MEETING = createTextInput(
  'This meeting is about the summer fair.',
  'So, um, we decided to hold the raffle indoors.',
  "I'll order the tickets.",
);

const createItem = (text, fields) => ({ text, owner: null, dueDate: null, done: false, ...fields });

test('states the decisions, then the current checklist by owner', () => {
  const actionItems = [
    createItem('Hire a tent'),
    createItem('Print the posters', { owner: 'Ines', dueDate: '2027-03-05' }),
    createItem('Book the band', { owner: 'Hugo', done: true }),
    createItem('Call the school', { owner: 'ines' }),
  ];
  assert.deepEqual(buildEmailDraft({ ...MEETING, title: 'Fair planning', actionItems }), {
    subject: 'Follow-up: Fair planning',
    body: [
      'Hi all,',
      'Here is a summary of our meeting.',
      'What we decided:\n- We decided to hold the raffle indoors.',
      'Next steps:',
      'Ines\n- Print the posters (due 5 March 2027)\n- Call the school',
      'Not assigned yet\n- Hire a tent',
      'Already done:\n- Book the band (Hugo)',
      'Please reply if I missed anything.\n\nThanks',
    ].join('\n\n'),
  });
});

test('does not bring back a task that the user deleted', () => {
  assert.doesNotMatch(buildEmailDraft({ ...MEETING, actionItems: [] }).body, /tickets/);
});

test('replaces a default title with the topic', () => {
  assert.equal(
    buildEmailDraft({ ...MEETING, title: 'Meeting 3 Mar' }).subject,
    'Follow-up: Summer fair',
  );
});

test('keeps a title with line breaks on one subject line', () => {
  const { subject } = buildEmailDraft({ ...MEETING, title: 'Fair\r\nBcc: someone@example.com' });
  assert.equal(subject, 'Follow-up: Fair Bcc: someone@example.com');
});

for (const speech of [
  'Have we decided to sell the van?',
  'If we agreed to sell the van, we would walk.',
  "We haven't decided to sell the van.",
]) {
  test(`reports no decision for "${speech}"`, () => {
    assert.doesNotMatch(buildEmailDraft(createTextInput(speech)).body, /van/);
  });
}

test('lists the items under a Decisions heading', () => {
  assert.match(
    buildEmailDraft(createTextInput('Decisions', '- Sell the van')).body,
    /What we decided:\n- Sell the van/,
  );
});

test('writes in the language of the meeting', () => {
  const input = createTextInput(
    'Wir sprechen heute über das Sommerfest und die Planung für den Herbst.',
  );
  assert.match(buildEmailDraft(input).body, /^Hallo zusammen/);
});
