export type MapSurfaceProps = Record<never, never>;
