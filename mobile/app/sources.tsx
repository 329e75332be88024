import { router, useLocalSearchParams } from 'expo-router';
import { CoverageScreen } from '@/components/sources/CoverageScreen';
import { centreOf, readViewAddress } from '@/utils/view-address';

export default function SourcesRoute() {
  return (
    <CoverageScreen
      point={centreOf(readViewAddress(useLocalSearchParams()))}
      onMove={(point) => router.setParams({ lat: point?.lat, lng: point?.lng })}
    />
  );
}
