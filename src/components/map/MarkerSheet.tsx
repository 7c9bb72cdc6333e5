import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import type { Marker } from '@/lib/map/markers';
import { useNow } from '@/store/now';
import { formatMoment } from '@/text/format';
import { markerNote, markerTitle } from '@/text/map';
import { episodeSpanText } from '@/text/messages';
import { MapSheet } from './MapSheet';

interface Props {
  /** The one that was tapped, then those right beside it. Never empty. */
  markers: Marker[];
  onClose(): void;
  onRest(windowY: number): void;
  pushed?: boolean;
}

export function MarkerSheet({ markers, ...sheet }: Props): ReactElement {
  const now = useNow();
  return (
    <MapSheet title={markerTitle(markers[0])} {...sheet}>
      {markers.map((marker, index) => (
        <Column key={marker.id} gap={2}>
          {index > 0 && <AppText variant="card">{markerTitle(marker)}</AppText>}
          <AppText variant="mono" ink="secondary">
            {marker.fault ? episodeSpanText(marker.fault, now) : formatMoment(marker.at, now)}
          </AppText>
          {!!markerNote(marker) && <AppText>{markerNote(marker)}</AppText>}
        </Column>
      ))}
    </MapSheet>
  );
}
