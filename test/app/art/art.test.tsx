import { CATEGORY_CODES, categoryOf } from '@machiakari/core/categories';
import { render, screen } from '@testing-library/react-native';
import { AvatarBadge } from '@/components/art/AvatarBadge';
import { Picture } from '@/components/art/Picture';
import { createPhone } from '../support/phone';

const avatarSpec = {
  seed: 'a',
  items: [
    { slot: 'top', itemId: 'shirt:checked' },
    { slot: 'hat', itemId: 'crown:gold' },
    { slot: 'vehicle', itemId: 'bicycle' },
  ],
  person: { sex: 'male', age: { from: 30, to: 39 } },
};

async function openDetail(incident) {
  const phone = await createPhone();
  const [id] = await phone.api.publish([incident]);
  await phone.launch(`/incident/${id}`);
  await screen.findByRole('button', { name: 'Share' });
}

test('Detail lists what the figure shows, leaves out an unknown item, and says that it is an illustration', async () => {
  await openDetail({ category: 'groping', avatarSpec: { ...avatarSpec, others: true } });
  expect(screen.getAllByRole('img', { name: 'Male, 30s, checked shirt, bicycle' })).not.toHaveLength(0);
  for (const words of [
    'Male, 30s',
    'Checked shirt',
    'Bicycle',
    /illustration of the report/,
    /first of several people/,
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a suspicious person without a description gets the neutral figure', async () => {
  await openDetail({ category: 'suspicious_person' });
  expect(screen.getByText(/the figure is left blank/)).toBeOnTheScreen();
});

test('any other incident without a description gets no figure', async () => {
  await openDetail({ category: 'theft' });
  expect(screen.queryByText(/illustration of the report/)).toBeNull();
});

test('the legend names every category, animal and kind of post', async () => {
  await (await createPhone()).launch('/legend');
  const categories = CATEGORY_CODES.map((code) => categoryOf(code).en);
  for (const name of [...categories, 'Other', 'Bear', 'Boar', 'Monkey', 'Graffiti', 'Unsafe place'])
    expect(screen.getByText(name)).toBeOnTheScreen();
});

test('a badge is drawn again only when what it shows has changed', () => {
  const drawing = () => screen.UNSAFE_getByType(Picture).props.drawing;
  render(<AvatarBadge spec={avatarSpec} category="groping" size={44} />);
  const first = drawing();

  screen.rerender(<AvatarBadge spec={JSON.parse(JSON.stringify(avatarSpec))} category="groping" size={44} />);
  expect(drawing()).toBe(first);
  screen.rerender(<AvatarBadge spec={{ ...avatarSpec, items: [] }} category="groping" size={44} />);
  expect(drawing()).not.toEqual(first);
});
