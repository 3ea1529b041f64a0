import { ids, paging } from './params.js';

/** The five usual routes of something that is a user's own. `schemas` are `{filter, create, change}`. */
export function serveResource(app, context, path, { schemas, list, read, create, change, remove }) {
  const { db, transact } = context;
  const params = ids('id');

  app.get(path, { schema: { querystring: schemas.filter ?? paging } }, ({ userId, query }) =>
    list(db, userId, query),
  );
  app.post(path, { schema: { body: schemas.create } }, ({ userId, body }) =>
    transact((tx) => create(tx, userId, body, context)),
  );
  app.get(`${path}/:id`, { schema: { params } }, ({ userId, params: { id } }) =>
    read(db, userId, id),
  );
  app.patch(
    `${path}/:id`,
    { schema: { params, body: schemas.change } },
    ({ userId, params: { id }, body }) => transact((tx) => change(tx, userId, id, body, context)),
  );
  app.delete(`${path}/:id`, { schema: { params } }, ({ userId, params: { id } }) =>
    transact((tx) => remove(tx, userId, id)),
  );
}
