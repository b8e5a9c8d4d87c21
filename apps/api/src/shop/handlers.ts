import { ADMINS } from '../context/change-feed';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { readShop } from '../rows/shop-rows';

const getShop: Handler<'getShop'> = ({ db }) => readShop(db.sql);

const editShop: Handler<'editShop'> = (context, { body }) =>
  commit(context, async ({ sql, announce }) => {
    const shop = { ...(await readShop(sql)), ...body };
    await sql.updateTable('shop').set(shop).execute();
    // Another zone can make it another day.
    announce(ADMINS, 'team', 'tasks');
    const technicians = sql.selectFrom('users').select('id').where('role', '=', 'technician');
    for (const { id } of await technicians.execute()) announce(id, 'team');
    return shop;
  });

export const shopHandlers = { getShop, editShop };
