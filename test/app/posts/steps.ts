import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createPhone } from '../support/phone';

export const NOTE = 'Graffiti on the wall';
export const SPOT = { lat: 35.6909, lng: 139.7003 };
export const MAP_AT_SPOT = `/?lat=${SPOT.lat}&lng=${SPOT.lng}&zoom=16`;
export const PIN = "Member's post: Graffiti";

/** The last control of that name is the one in front, as in a dialog. */
export const control = async (name, role = 'button') => (await screen.findAllByRole(role, { name })).at(-1);
export const tap = async (name, role = 'button') => fireEvent.press(await control(name, role));
export const noteField = () => screen.findByLabelText('What you saw');
export const writeNote = async (note) => fireEvent.changeText(await noteField(), note);
export const letPass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
export const notesOf = async (member) => (await member.get('/me/posts')).body.items.map(({ note }) => note);

export async function expectBareMap(phone) {
  await control('Locate me');
  await waitFor(() => expect(phone.map.shown().marks).toEqual([]));
}

export async function phoneWithMember() {
  const phone = await createPhone();
  return { phone, api: phone.api, member: await phone.api.signIn() };
}

export async function postedBy(member, note = NOTE) {
  const fields = { id: randomUUID(), type: 'graffiti', note, ...SPOT, confirmed: true, photo: 'a photo' };
  return (await member.post('/posts', fields)).body;
}

export async function fillComposer(phone, { photo = true } = {}) {
  await tap('Graffiti', 'radio');
  await phone.map.tap(SPOT);
  await writeNote(NOTE);
  await tap('This concerns a public object/place; no people are identifiable', 'checkbox');
  if (!photo) return;
  await tap('Take a photo');
  await control('Remove the photo');
}

/** Submits a whole post, and leaves the app on the map. */
export async function submitFrom(phone, member) {
  await phone.launch('/compose', { member });
  await fillComposer(phone);
  await tap('Submit');
  await control('Locate me');
}
