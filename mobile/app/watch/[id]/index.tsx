import { WatchResults } from '@/components/watches/WatchResults';
import { WithWatch } from '@/components/watches/WithWatch';

export default function WatchRoute() {
  return <WithWatch>{(watch) => <WatchResults watch={watch} />}</WithWatch>;
}
