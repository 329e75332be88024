import { WatchEditor } from '@/components/watches/WatchEditor';
import { WithWatch } from '@/components/watches/WithWatch';

export default function EditWatchRoute() {
  return <WithWatch>{(watch) => <WatchEditor id={watch.id} initial={watch} />}</WithWatch>;
}
