/** Makes user $2 a writer of collection $1, without the detour of an invitation by e-mail. */
export const ADD_WRITER_STATEMENT =
  "INSERT INTO memberships (collection_id, user_id, role) VALUES ($1, $2, 'WRITE')";
