import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { MemberParts } from '@/types/app-parts';

const offered = () => new Directory(Paths.cache, 'offered');

/** The file outlasts the share sheet, since on Android the app that was chosen may read it only later. */
export const offerFile: MemberParts['offerFile'] = async ({ name, type, text }) => {
  const file = new File(offered(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type });
};

/** Such a file holds all of a member's data, and must not stay on the phone after they have left. */
export function removeOfferedFiles(): void {
  const folder = offered();
  if (folder.exists) folder.delete();
}
