/** A camera and a library that always give a photo, unless a test tells `pick` otherwise. */
export function photoStandIn() {
  return {
    pick: jest.fn(async (origin) => ({ jpeg: btoa(`from the ${origin}`) })),
    recover: jest.fn(async () => null),
    asFormFile: jest.fn((jpeg, upload) => upload(new Blob([atob(jpeg)]))),
  };
}
