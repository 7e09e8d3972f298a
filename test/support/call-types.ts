import type { ClientEventContract, Contract } from '@core/types/contract';
import type { Input } from './client';
import type { Person } from './forum';
import type { Scene } from './scene';

export type CallName = keyof Contract | keyof ClientEventContract;

/** Prepares real objects, and gives input with which `caller` succeeds if they have the right. An event's payload is `body`. */
export type Prepare = (scene: Scene, caller: Person) => Input | Promise<Input>;
