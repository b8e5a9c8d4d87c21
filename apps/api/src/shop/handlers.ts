import { ADMINS } from '../context/change-feed';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { readShop, requireOnePhone } from '../rows/shop-rows';

export const getShop: Handler<'getShop'> = ({ db }) => readShop(db.sql);

export const editShop: Handler<'editShop'> = (context, { body }) =>
  commit(context, async ({ sql, announce }) => {
    await sql
      .updateTable('shop')
      .set({ ...body, isAskedFor: 0 })
      .execute();
    // After the write, so that the phone is read by the new country's rules.
    await requireOnePhone(sql, body.phone);
    // Another zone can make it another day.
    announce(ADMINS, 'team', 'tasks');
    const technicians = sql.selectFrom('users').select('id').where('role', '=', 'technician');
    for (const { id } of await technicians.execute()) announce(id, 'team');
    return readShop(sql);
  });
