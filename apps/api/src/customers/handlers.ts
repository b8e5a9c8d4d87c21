import { createCustomer, deleteCustomer, editCustomer } from './editor';
import { geocode, getCustomer, listCustomers } from './lookup';
import { addMachine, editMachine, removeMachine } from './machines';

export const customerHandlers = {
  createCustomer,
  deleteCustomer,
  editCustomer,
  geocode,
  getCustomer,
  listCustomers,
  addMachine,
  editMachine,
  removeMachine,
};
