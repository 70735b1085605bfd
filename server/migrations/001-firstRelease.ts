/**
 * Nothing cascades. The rules delete what they mean to, files included, and a
 * foreign key refuses a deletion that would leave a row behind.
 */
export const firstRelease = `
create table users (
  id uuid primary key,
  email text not null unique,
  name text,
  password_hash text not null
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  refresh_token_hash text not null unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table access_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions,
  user_id uuid not null,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);

create table sign_in_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  expires_at timestamptz not null
);

create table ensembles (
  id uuid primary key,
  name text not null,
  kind text not null check (kind in ('field', 'indoor')),
  invite_code text not null unique,
  created_at timestamptz not null,
  note_clock bigint not null
);

create table members (
  id uuid primary key,
  ensemble_id uuid not null references ensembles,
  user_id uuid not null unique references users,
  role text not null check (role in ('director', 'staff', 'leader', 'student', 'pending')),
  performer_label text
);
create index on members (ensemble_id);

create table drill_files (
  id uuid primary key,
  ensemble_id uuid not null references ensembles,
  title text not null,
  blob_path text not null unique,
  file_paths json not null,
  audio_paths json not null,
  media json not null,
  size_bytes bigint not null,
  uploaded_by uuid references users,
  uploaded_at timestamptz not null,
  parse_version integer not null,
  status text not null check (status in ('uploading', 'ready', 'failed')),
  message text,
  song_count integer not null,
  revision integer not null
);
create index on drill_files (ensemble_id);

create table show_sources (
  drill_file_id uuid primary key references drill_files,
  exports json not null,
  pictures json not null,
  skipped json not null
);

create table songs (
  id uuid primary key,
  drill_file_id uuid not null references drill_files,
  index integer not null,
  title text not null,
  export_id uuid not null,
  audio_path text,
  audio_start_ms integer not null
);
create index on songs (drill_file_id);

create table surfaces (
  song_id uuid primary key references songs initially deferred,
  drill_file_id uuid not null references drill_files,
  type text not null check (type in ('football', 'indoor')),
  width_steps double precision not null,
  depth_steps double precision not null,
  border json not null,
  center_x double precision not null,
  yards_per_step json not null,
  x_lines json not null,
  y_lines json not null,
  floor_cover json,
  props json not null
);
create index on surfaces (drill_file_id);

create table sets (
  id uuid primary key,
  drill_file_id uuid not null references drill_files,
  song_id uuid not null references songs initially deferred,
  index integer not null,
  number text not null,
  title text not null,
  counts integer not null,
  measures text not null,
  start_measure bigint,
  end_measure bigint,
  production_notes json not null,
  tempo_bpm double precision not null,
  start_ms bigint not null,
  landings_ms json
);
create index on sets (drill_file_id);
create index on sets (song_id);

create table performers (
  id uuid primary key,
  drill_file_id uuid not null references drill_files,
  song_id uuid not null references songs initially deferred,
  index integer not null,
  label text not null,
  label_origin text not null,
  section text not null,
  symbol text not null,
  color text not null,
  restyles json not null,
  changes json not null
);
create index on performers (drill_file_id);
create index on performers (song_id);

create table positions (
  performer_id uuid primary key references performers initially deferred,
  drill_file_id uuid not null references drill_files,
  packed text not null
);
create index on positions (drill_file_id);

create table retired_sets (
  set_id uuid primary key,
  drill_file_id uuid not null references drill_files,
  number text not null,
  successor_id uuid not null
);
create index on retired_sets (drill_file_id);

create table rewrites (
  id uuid primary key,
  drill_file_id uuid not null references drill_files,
  base_revision integer not null,
  folder text not null,
  outcome json,
  expires_at timestamptz not null
);

create table notes (
  user_id uuid not null references users,
  id uuid not null,
  ensemble_id uuid not null references ensembles,
  drill_file_id uuid not null references drill_files,
  set_id uuid not null references sets initially deferred,
  text text not null,
  photos json not null,
  diagram json,
  moved_from_set text,
  updated_at timestamptz not null,
  changed_at_tick bigint not null,
  primary key (user_id, id)
);
create index on notes (drill_file_id);
create index on notes (set_id);

create table deleted_notes (
  user_id uuid not null references users,
  id uuid not null,
  ensemble_id uuid not null,
  changed_at_tick bigint not null,
  primary key (user_id, id)
);

create table custom_views (
  user_id uuid not null references users,
  id uuid not null,
  index integer not null,
  name text not null,
  layout text not null,
  neighbors text not null,
  nearest_n integer not null,
  label_style text not null,
  symbol_scale double precision not null,
  font_scale double precision not null,
  active boolean not null,
  primary key (user_id, id)
);

create table preferences (
  user_id uuid primary key references users,
  perspective text,
  wording text not null,
  grid_lines boolean not null,
  audio_offset_ms integer not null,
  keep_awake boolean not null
);

create table loose_files (
  path text primary key,
  expires_at timestamptz not null
);
create index on loose_files (expires_at);
`;
