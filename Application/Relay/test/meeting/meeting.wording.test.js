import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractTexts } from '../support/meetingInputs.js';

const TASKS = {
  'a promise': ["I'll send the revised budget to finance.", 'Send the revised budget to finance'],
  'a request': ['Could you please book the small room?', 'Book the small room'],
  'an obligation': ["I've gotta renew the permit.", 'Renew the permit'],
  'a reminder': ["Don't forget to invite the auditor.", 'Invite the auditor'],
  'a passive obligation': ['The lease needs to be signed.', 'Sign the lease'],
  'a gerund after "needs"': ['The gate needs repairing.', 'Repair the gate'],
  'a future progressive': ["I'll be updating the rota.", 'Update the rota'],
  'a responsibility': ['Nadia is in charge of the raffle.', 'Take care of the raffle'],
  'a cleft sentence': ["What I'll do is rerun the experiment.", 'Rerun the experiment'],
  'a light verb with a work product': [
    "I'll start a thread on the forum.",
    'Start a thread on the forum',
  ],
  'a promise to have something ready': [
    "I'll have the figures ready by Monday.",
    'Get the figures ready',
  ],
  'a reported promise': ['Liz said she would label the boxes.', 'Label the boxes'],
  'an indirect request': ['Maybe you could send me the slides.', 'Send me the slides'],
  'a courteous condition': [
    'If anyone has comments, please add them to the draft.',
    'Add the comments to the draft',
  ],
  'a future obligation': [
    "We're going to have to reschedule the training.",
    'Reschedule the training',
  ],
  'a vague time': [
    "We'll circle back on the pricing next week.",
    'Circle back on the pricing next week',
  ],
  'a wordy preamble': ["I'll just go ahead and try to fix the export.", 'Fix the export'],
  fillers: ["I'll, um, email the, uh, you know, supplier.", 'Email the supplier'],
  'repeats and false starts': ["I I'll draft the the cont contract.", 'Draft the contract'],
  'an abandoned phrase': [
    "I'll book a room for the for our visitors.",
    'Book a room for our visitors',
  ],
  'a corrected plural': ["I'll write the summaries summary.", 'Write the summary'],
  'a trailing reference': ["I'll update the handbook to reflect that.", 'Update the handbook'],
  'a listener as the recipient': ["I'll send you those photos.", 'Send the photos'],
  'a trailing reason': ["I'll call the bank because the card expired.", 'Call the bank'],
  'a following clause': ["I'll print the map and then we can leave.", 'Print the map'],
  'an object clause': ["I'll check if the van is free.", 'Check if the van is free'],
  'a stray stop after an article': ['I will order the. Name badges.', 'Order the name badges'],
  'a stray stop after the modal': ['I will.\nReview the tender.', 'Review the tender'],
  'a stray stop before a preposition': [
    "I'll send the minutes. To the trustees.",
    'Send the minutes to the trustees',
  ],
  'a missing full stop': ["I'll call the printer The old posters faded badly.", 'Call the printer'],
  'a name that starts with an article': [
    "I'll book a hotel in The Hague.",
    'Book a hotel in The Hague',
  ],
  'a listener who interrupts': [
    "I'll write up\nMm-hmm.\nYeah.\nthe test plan.",
    'Write up the test plan',
  ],
  'a pronoun for a thing': ["The brochure has a typo. I'll fix it.", 'Fix the typo'],
  'a pronoun for a person': ["We have not heard from Oliver. I'll call him.", 'Call Oliver'],
  'a clause that is started twice': [
    "I'll check whether the whether there is whether the hall is free.",
    'Check whether the hall is free',
  ],
  'a corrected determiner': ["I'll print the a spare map.", 'Print a spare map'],
  'an abandoned middle step': [
    "I'll check the rota and make one that's and print it.",
    'Check the rota and print it',
  ],
  'a phrase that breaks off after an article': ["I'll post the rota on the", 'Post the rota'],
  'an inserted quantity': ["I'll invite our some of our donors.", 'Invite some of our donors'],
  'a hedged noun': ["I'll fill in the actual census thing.", 'Fill in the census'],
  'a form of address': ["I'll forward the petition, Mr. Chairman.", 'Forward the petition'],
  'a closing courtesy': ["I'll check the boiler and get back to you.", 'Check the boiler'],
  'a trailing proviso': ["I'll deploy the patch, assuming nothing breaks.", 'Deploy the patch'],
  'a run-on remark': ["I'll cancel the gym pass it's far too dear.", 'Cancel the gym pass'],
  'a choice of two days': ["I'll call the roofer today or tomorrow.", 'Call the roofer'],
  'a tag question': ["Nadia will redo the rota, won't you, Nadia?", 'Redo the rota'],
  'a late demonstrative': [
    "I'll email Hugo about these receipts.",
    'Email Hugo about the receipts',
  ],
  'the minutes as its object': ["I'll circulate the minutes.", 'Circulate the minutes'],
  'a plural that looks like a verb': ["I'll buy two more headsets.", 'Buy two more headsets'],
  'a curly apostrophe': ['I’ll pay the caterer.', 'Pay the caterer'],
};
for (const [name, [speech, expected]] of Object.entries(TASKS)) {
  test(`writes a short imperative given ${name}`, () => {
    assert.deepEqual(extractTexts(speech), [expected]);
  });
}
