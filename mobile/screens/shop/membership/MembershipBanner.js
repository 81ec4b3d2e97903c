import { useNavigation } from '@react-navigation/native';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

export function MembershipBanner({ title, subtitle }) {
  const navigation = useNavigation();
  return (
    <ListCard tone="primary">
      <ListRow
        leading={<IconBadge isFilled icon="ribbon" />}
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Membership')}
      />
    </ListCard>
  );
}
