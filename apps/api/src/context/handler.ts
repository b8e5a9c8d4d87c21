import type { Actor, Reply, RouteName, Routes } from '@dispatch/domain';
import type * as z from 'zod';
import type { Context } from './context';

export interface Caller extends Actor {
  name: string;
  tokenHash: string;
}

type Parsed<Route, Part extends string> =
  Route extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A request that has passed its route's guard and schemas. */
export interface Call<Name extends RouteName> {
  caller: Routes[Name]['access'] extends 'public' ? undefined : Caller;
  /** The path's `:id`, on routes that have one. */
  id: string;
  query: Parsed<Routes[Name], 'query'>;
  body: Parsed<Routes[Name], 'body'>;
  address(): string;
  onDisconnect(listener: () => void): void;
}

export type Handler<Name extends RouteName> = (
  context: Context,
  call: Call<Name>,
) => Promise<Reply<Name>>;
