import type { RouteName } from '@dispatch/domain';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { createCustomer, deleteCustomer, editCustomer } from './editor';
import { exportCustomers } from './export/export-customers';
import { getImportProgress, importCustomers } from './import/import-customers';
import { getCustomer, listCustomers } from './lookup';
import { addMachine, editMachine, removeMachine } from './machines';
import { geocode, getShopArea } from './places';
import { listSimilarCustomers } from './similar';

export const customerHandlers = {
  listCustomers,
  listSimilarCustomers,
  getCustomer,
  geocode,
  getShopArea,
  exportCustomers,
  importCustomers,
  getImportProgress,
  createCustomer: (context, { caller, body }) =>
    commit(context, (tx) => createCustomer(tx, caller, body)),
  editCustomer: (context, { caller, id, body }) =>
    commit(context, (tx) => editCustomer(tx, caller, id, body)),
  deleteCustomer: (context, { id }) => commit(context, (tx) => deleteCustomer(tx, id)),
  addMachine: (context, { id, body }) => commit(context, (tx) => addMachine(tx, id, body)),
  editMachine: (context, { caller, id, body }) =>
    commit(context, (tx) => editMachine(tx, caller, id, body)),
  removeMachine: (context, { id }) => commit(context, (tx) => removeMachine(tx, id)),
} satisfies { [Name in RouteName]?: Handler<Name> };
