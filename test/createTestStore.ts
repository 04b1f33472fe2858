import type { Services } from '../src/api/services';
import { createStore } from '../src/api/store/createStore';
import { createTestServices } from './createTestServices';
import { createInMemoryRepositories } from './inMemoryRepositories';

export function createTestStore(serviceOverrides: Partial<Services> = {}) {
  const repositories = createInMemoryRepositories();
  const services = createTestServices(repositories, serviceOverrides);
  return {
    store: createStore(services),
    services,
    repositories,
    async listStoredNames() {
      const { walls } = await repositories.listWalls({ limit: 100, cursor: null });
      return walls.map(wall => wall.name);
    },
  };
}
