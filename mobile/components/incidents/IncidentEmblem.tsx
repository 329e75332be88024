import type { Incident } from '@machiakari/core/api/incidents';
import { avatarOf } from '@machiakari/core/avatars/avatar-of';
import { describeAvatar } from '@machiakari/core/avatars/words';
import { View } from 'react-native';
import { AvatarBadge } from '@/components/art/AvatarBadge';
import { CategoryGlyph } from '@/components/art/CategoryGlyph';
import { Tile } from '@/components/ui/Tile';
import { useDisplay } from '@/context/DisplayContext';

/** The incident's avatar if it has one, else its category's icon on a tile. */
export function IncidentEmblem({ incident }: { incident: Incident }) {
  const { theme, language } = useDisplay();
  const { category, attributes } = incident;
  const spec = avatarOf(incident);
  if (spec) {
    return (
      <View accessible role="img" aria-label={describeAvatar(spec, language)}>
        <AvatarBadge spec={spec} category={category} size={42} />
      </View>
    );
  }
  return (
    <Tile colour={theme.hueOf(category)}>
      <CategoryGlyph category={category} attributes={attributes} size={24} color={theme.hueOf(category)} />
    </Tile>
  );
}
