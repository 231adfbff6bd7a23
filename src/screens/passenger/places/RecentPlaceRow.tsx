import { Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Stop } from '../../../api/types';
import { ListRow } from '../../../components/ui/Rows';

export function RecentPlaceRow({
  stop,
  onPress,
}: {
  stop: Stop;
  onPress(): unknown;
}): ReactElement {
  const [name = '', ...areaParts] = stop.address.split(', ');
  return (
    <ListRow
      icon={Clock}
      title={name}
      subtitle={areaParts.join(', ')}
      trailing={null}
      onPress={onPress}
    />
  );
}
