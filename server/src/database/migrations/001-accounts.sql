CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  wrong_tries integer NOT NULL,
  is_open boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email, created_at);

CREATE TABLE token_pairs (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  refresh_hash text NOT NULL UNIQUE,
  predecessor_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON token_pairs (session_id);
CREATE INDEX ON token_pairs (user_id);
