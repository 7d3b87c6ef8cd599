import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Task } from '../services/tasks';

export type Routes = FastifyPluginAsyncZod;

/** What a feature adds to the server. Where a route is listed decides who gets to it. */
export interface Feature {
  /** For anyone: signing in, and signed links. */
  openRoutes?: Routes;
  /** For a signed-in person, who is `request.session`. */
  userRoutes?: Routes;
  /** For a member of a business, who is `request.member`. */
  memberRoutes?: Routes;
  tasks?: Task[];
}
