import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { RoleBadge } from '../../../components/RoleBadge';
import { Text } from '../../../components/Text';
import { useNow } from '../../../components/useNow';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { formatAge, formatInstant, joinDetails } from '../../../locales/formatters';

const TAG_TONES = { newlyDiagnosed: 'carbs', experienced: 'insulin' };

export function formatMemberName(t, member) {
  return member.displayName || t('community.unnamedMember');
}

/** Formats an age in one unit, or after a week the date. */
function formatCreationTime(t, createdAt, now) {
  const ageMs = now - new Date(createdAt);
  if (ageMs >= 7 * DAY_MS) return formatInstant(t, createdAt, 'full');
  return formatAge(t, createdAt, ageMs < HOUR_MS ? now : now - (ageMs % HOUR_MS));
}

function MemberBadge({ member, tag }) {
  const { t } = useTranslation();
  if (member.staffKind) return <RoleBadge staffKind={member.staffKind} />;
  if (!TAG_TONES[tag]) return null;
  return <Pill tone={TAG_TONES[tag]} label={t(`community.tags.${tag}`)} />;
}

/** A member's avatar, name and badge. The badge moves below a name that leaves it no room. */
export function MemberSummary({ member, tag, caption, avatarSize }) {
  const { t } = useTranslation();
  const tone = member.staffKind ? 'primary' : (TAG_TONES[tag] ?? 'exercise');
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={member.displayName} tone={tone} size={avatarSize} />
      <Column fill style={styles.details}>
        <Row wrap justify="space-between" style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatMemberName(t, member)}
          </Text>
          <MemberBadge member={member} tag={tag} />
        </Row>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

/** The author and age of `content`, a post or a comment. */
export function Byline({ content, detail, avatarSize }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const caption = joinDetails([detail, formatCreationTime(t, content.createdAt, now)]);
  return (
    <MemberSummary
      member={content.author}
      tag={content.authorTag}
      caption={caption}
      avatarSize={avatarSize}
    />
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'center' },
  nameRow: { rowGap: 0 },
});
