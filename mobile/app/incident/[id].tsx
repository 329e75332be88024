import { useLocalSearchParams } from 'expo-router';
import { IncidentSheet } from '@/components/incidents/IncidentSheet';

export default function IncidentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncidentSheet id={id} />;
}
