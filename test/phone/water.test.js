// Search, a river and a creek, through the real routes and phone services to the real server.
import { fireEventAsync, screen } from '@testing-library/react-native';
import { nativeFaults } from './support/nativeFaults.js';
import { launch, layOut, tap } from './support/phone.js';

async function sees(text) {
  await screen.findAllByText(text);
  expect(nativeFaults(screen.toJSON())).toEqual([]);
}

test('a search with a slip leads to the whole river and its week', async () => {
  await launch('/');
  layOut(await screen.findByTestId('live-map'), 390, 760);
  await fireEventAsync.changeText(await screen.findByLabelText('Search gauges'), 'potomic');
  await sees(/^No exact match/);
  await tap(/^Whole river: Potomac River/);
  await sees(/gauges, source to mouth/);
  await sees(/^Each gauge has its own scale/);
});

test('the water at the phone’s fix is named, saved, renamed and removed', async () => {
  async function save(opener, name) {
    await tap(opener);
    await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
    await tap('Save');
  }

  await launch('/creek');
  await sees(/^The nearest mapped water/);
  await save('Save this spot', 'Put-in');
  await sees(/^Potomac River · drains/);
  await save('Edit spot', 'Take-out');
  await sees('Take-out');
  await save('Edit spot', '  ');
  await sees('Give this spot a name.');
  await tap('Remove');
  await tap('Remove spot');
  await sees('Save this spot');
});
