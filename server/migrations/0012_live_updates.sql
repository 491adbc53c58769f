-- Defined by @socket.io/postgres-adapter for messages over the NOTIFY size limit.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
