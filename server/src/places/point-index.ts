import { bboxAround, type Bbox, type LatLng } from '@machiakari/core/geo';
import KDBush from 'kdbush';
import { closest } from './points';

const FIRST_RADIUS_KM = 0.3;

export class PointIndex<Point extends LatLng> {
  private readonly points: readonly Point[];
  private readonly tree: KDBush;

  constructor(points: readonly Point[]) {
    this.points = points;
    this.tree = new KDBush(points.length);
    for (const { lng, lat } of points) this.tree.add(lng, lat);
    this.tree.finish();
  }

  inside(box: Bbox): Point[] {
    return this.tree.range(...box).map((index) => this.points[index] as Point);
  }

  nearest(to: LatLng, withinKm: number): Point | undefined {
    for (let radius = FIRST_RADIUS_KM; ; radius *= 3) {
      const reach = Math.min(radius, withinKm);
      const { point, km } = closest(this.inside(bboxAround(to, reach)), to);
      if (km <= reach) return point;
      if (reach === withinKm) return undefined;
    }
  }
}
