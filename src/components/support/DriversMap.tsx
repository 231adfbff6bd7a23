import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Coordinates } from '../../api/types';
import { useServices } from '../../services/AppServices';

/** A dot for each online driver. The camera refits only when their number changes, not on each poll. */
export function DriversMap({ locations }: { locations: Coordinates[] }): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const [focusPoints, setFocusPoints] = useState(locations);
  if (focusPoints.length !== locations.length) setFocusPoints(locations);
  return (
    <View
      role="group"
      aria-label={t('support.operations.map')}
      className="h-44 overflow-hidden rounded-card border border-border"
    >
      <map.View focusPoints={focusPoints} padding={{ top: 0, bottom: 0 }} isInteractive={false}>
        {locations.map((location, index) => (
          <map.Marker key={index} location={location}>
            <View
              collapsable={false}
              className="h-4 w-4 rounded-full border-[3px] border-surface bg-primary"
            />
          </map.Marker>
        ))}
      </map.View>
    </View>
  );
}
