CREATE TABLE access_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE custom_views (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    index integer NOT NULL,
    name text NOT NULL,
    layout text NOT NULL,
    neighbors text NOT NULL,
    nearest_n integer NOT NULL,
    label_style text NOT NULL,
    symbol_scale double precision NOT NULL,
    font_scale double precision NOT NULL,
    active boolean NOT NULL
);
CREATE TABLE deleted_notes (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    ensemble_id uuid NOT NULL,
    changed_at_tick bigint NOT NULL
);
CREATE TABLE drill_files (
    id uuid NOT NULL,
    ensemble_id uuid NOT NULL,
    title text NOT NULL,
    blob_path text NOT NULL,
    file_paths json NOT NULL,
    audio_paths json NOT NULL,
    media json NOT NULL,
    size_bytes bigint NOT NULL,
    uploaded_by uuid,
    uploaded_at timestamp with time zone NOT NULL,
    parse_version integer NOT NULL,
    status text NOT NULL,
    message text,
    song_count integer NOT NULL,
    revision integer NOT NULL,
    CONSTRAINT drill_files_status_check CHECK ((status = ANY (ARRAY['uploading'::text, 'ready'::text, 'failed'::text])))
);
CREATE TABLE ensembles (
    id uuid NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    invite_code text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    note_clock bigint NOT NULL,
    CONSTRAINT ensembles_kind_check CHECK ((kind = ANY (ARRAY['field'::text, 'indoor'::text])))
);
CREATE TABLE loose_files (
    path text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE members (
    id uuid NOT NULL,
    ensemble_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role text NOT NULL,
    performer_label text,
    CONSTRAINT members_role_check CHECK ((role = ANY (ARRAY['director'::text, 'staff'::text, 'leader'::text, 'student'::text, 'pending'::text])))
);
CREATE TABLE migrations (
    version integer NOT NULL,
    applied_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE notes (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    ensemble_id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    set_id uuid NOT NULL,
    text text NOT NULL,
    photos json NOT NULL,
    diagram json,
    moved_from_set text,
    updated_at timestamp with time zone NOT NULL,
    changed_at_tick bigint NOT NULL
);
CREATE TABLE performers (
    id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    song_id uuid NOT NULL,
    index integer NOT NULL,
    label text NOT NULL,
    label_origin text NOT NULL,
    section text NOT NULL,
    symbol text NOT NULL,
    color text NOT NULL,
    restyles json NOT NULL,
    changes json NOT NULL
);
CREATE TABLE positions (
    performer_id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    packed text NOT NULL
);
CREATE TABLE preferences (
    user_id uuid NOT NULL,
    perspective text,
    wording text NOT NULL,
    grid_lines boolean NOT NULL,
    audio_offset_ms integer NOT NULL,
    keep_awake boolean NOT NULL
);
CREATE TABLE retired_sets (
    set_id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    number text NOT NULL,
    successor_id uuid NOT NULL
);
CREATE TABLE rewrites (
    id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    base_revision integer NOT NULL,
    folder text NOT NULL,
    outcome json,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE sets (
    id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    song_id uuid NOT NULL,
    index integer NOT NULL,
    number text NOT NULL,
    title text NOT NULL,
    counts integer NOT NULL,
    measures text NOT NULL,
    start_measure bigint,
    end_measure bigint,
    production_notes json NOT NULL,
    tempo_bpm double precision NOT NULL,
    start_ms bigint NOT NULL,
    landings_ms json
);
CREATE TABLE show_sources (
    drill_file_id uuid NOT NULL,
    exports json NOT NULL,
    pictures json NOT NULL,
    skipped json NOT NULL
);
CREATE TABLE sign_in_codes (
    user_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE songs (
    id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    index integer NOT NULL,
    title text NOT NULL,
    export_id uuid NOT NULL,
    audio_path text,
    audio_start_ms integer NOT NULL
);
CREATE TABLE surfaces (
    song_id uuid NOT NULL,
    drill_file_id uuid NOT NULL,
    type text NOT NULL,
    width_steps double precision NOT NULL,
    depth_steps double precision NOT NULL,
    border json NOT NULL,
    center_x double precision NOT NULL,
    yards_per_step json NOT NULL,
    x_lines json NOT NULL,
    y_lines json NOT NULL,
    floor_cover json,
    props json NOT NULL,
    CONSTRAINT surfaces_type_check CHECK ((type = ANY (ARRAY['football'::text, 'indoor'::text])))
);
CREATE TABLE users (
    id uuid NOT NULL,
    email text NOT NULL,
    name text,
    password_hash text NOT NULL
);
INSERT INTO access_tokens VALUES ('5f101d9a88ef951d284d771de6570df93f8a169efc49c5494b58f877043ab93b', 'f57cd5e6-04e3-4e5d-a708-ad9511f5fe9b', 'b4d1f77e-9afa-462d-806f-4c0967e7fc87', '2027-01-08 01:55:57.043+00');
INSERT INTO access_tokens VALUES ('81aae2a27ab352090e81d281735475e5e9684796957457e00527415604feb90e', '72a25529-d26b-4913-ab5e-933f4560af70', 'd66a7c77-0b90-42a5-a4f2-4948118e5f63', '2027-01-08 01:55:57.124+00');
INSERT INTO custom_views VALUES ('b4d1f77e-9afa-462d-806f-4c0967e7fc87', '587c506e-f5a8-4be6-85fb-708d0afd2478', 0, 'Standard', 'standard', 'all', 6, 'label', 1, 1, true);
INSERT INTO custom_views VALUES ('d66a7c77-0b90-42a5-a4f2-4948118e5f63', 'c0f6c5ee-d9ab-4733-b3b6-45956b77b841', 0, 'Standard', 'standard', 'all', 6, 'label', 1, 1, false);
INSERT INTO custom_views VALUES ('d66a7c77-0b90-42a5-a4f2-4948118e5f63', '951e56d8-e77d-4bab-9e01-d53025819de8', 1, 'Right hand', 'oneRight', 'all', 6, 'label', 1, 1, true);
INSERT INTO deleted_notes VALUES ('d66a7c77-0b90-42a5-a4f2-4948118e5f63', 'c567fbd6-29c2-4106-9dac-59e0dba7a653', 'c15874e3-c002-464d-b781-2b47367de25f', 1799369757418);
INSERT INTO drill_files VALUES ('8a77a9be-c373-4cf3-9dbe-a2768c2bcebc', 'c15874e3-c002-464d-b781-2b47367de25f', 'Ballad.3da', 'shows/94a458e3-6e17-4f97-b9eb-0c9aa133728f', '["shows/94a458e3-6e17-4f97-b9eb-0c9aa133728f/db7a6eb4-15e2-418d-9570-a008bdf4a23e/5685905f-09e1-416b-8df4-718256f80645.bin"]', '[]', '[]', 17, 'b4d1f77e-9afa-462d-806f-4c0967e7fc87', '2027-01-08 00:55:57.368+00', 1, 'failed', 'This file could not be read. Re-export it from the design program.
Ballad.3da: It is not a .3da export.', 0, 1);
INSERT INTO drill_files VALUES ('6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'c15874e3-c002-464d-b781-2b47367de25f', 'Opener and Closer', 'shows/16fbb873-2ff2-455f-ba13-3cd72b19648f', '["shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/8f7de8ea-20cf-448b-a070-5e3161a21b84/f3df9c49-62ac-4e80-983a-c9a6657ba05e.3da","shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/64e958c2-03de-4ae0-8389-339e71548b25.snc","shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/eaa9219e-f4d9-48a1-ab15-15d18902d43c.3da","shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/43347c86-f2c7-47f0-9870-2002af950557.wav","shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/f82d977c-c70f-45ac-818d-d5b5a90e53d7.png"]', '["shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/43347c86-f2c7-47f0-9870-2002af950557.wav"]', '[{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/43347c86-f2c7-47f0-9870-2002af950557.wav","sizeBytes":844},{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/f82d977c-c70f-45ac-818d-d5b5a90e53d7.png","sizeBytes":123}]', 3985, 'b4d1f77e-9afa-462d-806f-4c0967e7fc87', '2027-01-08 00:55:57.307+00', 1, 'ready', NULL, 2, 3);
INSERT INTO ensembles VALUES ('c15874e3-c002-464d-b781-2b47367de25f', 'Pride of Testing', 'field', 'GF46R8', '2027-01-08 00:55:57.062+00', 1799369757491);
INSERT INTO members VALUES ('721f6531-a719-42a7-8b95-47194e2f450b', 'c15874e3-c002-464d-b781-2b47367de25f', 'b4d1f77e-9afa-462d-806f-4c0967e7fc87', 'director', NULL);
INSERT INTO members VALUES ('bda064ce-29c0-45fb-b6fd-b2959eac20f6', 'c15874e3-c002-464d-b781-2b47367de25f', 'd66a7c77-0b90-42a5-a4f2-4948118e5f63', 'student', 'T3');
INSERT INTO migrations VALUES (1, '2027-01-08 00:55:56.743762+00');
INSERT INTO notes VALUES ('d66a7c77-0b90-42a5-a4f2-4948118e5f63', 'bbc04d20-99f2-465e-a3e3-5d43c846c5d9', 'c15874e3-c002-464d-b781-2b47367de25f', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '8181fc62-49cc-42e2-81f5-24187d96f987', 'Guide right', '["photos/d66a7c77-0b90-42a5-a4f2-4948118e5f63/983c60c2-9f08-4857-9d42-70231b97e6aa.jpg"]', '{"strokes":[{"points":[[1.5,2],[4,8]],"color":"#ff0000","width":3}]}', '3', '2025-09-01 12:00:00+00', 1799369757491);
INSERT INTO performers VALUES ('9d93313e-3956-4712-9bf8-2b7304706425', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '67230b0d-7f34-4933-82a9-e28334f95279', 0, 'T3', 'cast', 'T', 'T', '#000000', '[]', '[]');
INSERT INTO performers VALUES ('271de4e0-bd7b-462b-86f6-ef2ef0d3930f', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '67230b0d-7f34-4933-82a9-e28334f95279', 1, 'T4', 'cast', 'T', 'T', '#000000', '[]', '[]');
INSERT INTO performers VALUES ('4811256c-6edb-4312-a13b-addbf9706915', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '67230b0d-7f34-4933-82a9-e28334f95279', 2, 'B7', 'cast', 'B', 'B', '#000000', '[]', '[]');
INSERT INTO performers VALUES ('33ab98c8-a0db-4466-a193-073d5eceac1d', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 0, 'T3', 'cast', 'T', 'T', '#000000', '[]', '[{"setIndex":2,"was":{"x":80,"y":42}}]');
INSERT INTO performers VALUES ('a63de4d4-3729-4c70-a159-17f93ad95acf', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 1, 'T4', 'cast', 'T', 'T', '#000000', '[]', '[{"setIndex":2,"was":{"x":80,"y":38}}]');
INSERT INTO performers VALUES ('90d4ba83-db16-4c79-a400-00c569a5951d', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 2, 'B7', 'cast', 'B', 'B', '#000000', '[]', '[{"setIndex":2,"was":{"x":80,"y":34}}]');
INSERT INTO positions VALUES ('9d93313e-3956-4712-9bf8-2b7304706425', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'g0mMgqjGAAAAg1hDA');
INSERT INTO positions VALUES ('271de4e0-bd7b-462b-86f6-ef2ef0d3930f', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'g0mM48qFAAAAg1hDA');
INSERT INTO positions VALUES ('4811256c-6edb-4312-a13b-addbf9706915', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'g0mMwvyEAAAAg1hDA');
INSERT INTO positions VALUES ('33ab98c8-a0db-4466-a193-073d5eceac1d', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'gwpdgq0ZAAAAgo8EAAg40OAAgw4JA');
INSERT INTO positions VALUES ('a63de4d4-3729-4c70-a159-17f93ad95acf', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'gwpdgmmXAAAAgo8EAAg40OAAgw4JA');
INSERT INTO positions VALUES ('90d4ba83-db16-4c79-a400-00c569a5951d', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'gwpdgi4UAAAAgo8EAAg40OAAgw4JA');
INSERT INTO preferences VALUES ('b4d1f77e-9afa-462d-806f-4c0967e7fc87', NULL, 'insideOutside', true, 0, true);
INSERT INTO preferences VALUES ('d66a7c77-0b90-42a5-a4f2-4948118e5f63', NULL, 'insideOutside', true, 80, true);
INSERT INTO retired_sets VALUES ('aaec0cf9-a3ca-48bc-9f12-787dc91e9fd9', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '3', '8181fc62-49cc-42e2-81f5-24187d96f987');
INSERT INTO rewrites VALUES ('a68ca196-03ca-4875-8574-c28b013d6362', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 2, 'shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/8f7de8ea-20cf-448b-a070-5e3161a21b84', NULL, '2027-01-09 00:55:57.468+00');
INSERT INTO sessions VALUES ('f57cd5e6-04e3-4e5d-a708-ad9511f5fe9b', 'b4d1f77e-9afa-462d-806f-4c0967e7fc87', 'd4532515cf7641adcdbe8a8def83ee3dabd5455c22c71300512aed5b700cda89', '2028-01-08 00:55:57.042+00');
INSERT INTO sessions VALUES ('72a25529-d26b-4913-ab5e-933f4560af70', 'd66a7c77-0b90-42a5-a4f2-4948118e5f63', '1f0fd1a02ccfb25fdc8c54a578b261c52fbc1a6d58199bdb8fb5a57a9c7afa20', '2028-01-08 00:55:57.124+00');
INSERT INTO sets VALUES ('52942f92-72d5-49a6-8f88-0a10d14ef94f', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 0, '1', '', 0, '', NULL, NULL, '[]', 150, 1400, '[]');
INSERT INTO sets VALUES ('d6421fa5-8041-423b-9577-befd7ebc92b8', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 1, '2', '', 8, '', NULL, NULL, '[]', 150, 1400, '[1400,1800,2200,2600,3000,3400,3800,4200]');
INSERT INTO sets VALUES ('4f86220a-1be9-435c-9a8d-c5ffb6f7a0a7', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '67230b0d-7f34-4933-82a9-e28334f95279', 0, '5', '', 0, '', NULL, NULL, '[]', 90, 0, NULL);
INSERT INTO sets VALUES ('51502571-d3cf-44f6-a783-2c57b807ba87', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '67230b0d-7f34-4933-82a9-e28334f95279', 1, '6', '', 8, '', NULL, NULL, '[]', 90, 0, NULL);
INSERT INTO sets VALUES ('8181fc62-49cc-42e2-81f5-24187d96f987', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 2, '3', '', 8, '', NULL, NULL, '[]', 150, 4600, '[4600,5000,5400,5800,6200,6600,7000,7400]');
INSERT INTO sets VALUES ('b25cbc8b-9454-4ac0-88ee-31ae740f0228', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '88f4fac9-3c94-4769-86df-e9893991e24a', 3, '4', '', 8, '', NULL, NULL, '[]', 150, 7800, '[7800,8200,8600,9000,9400,9800,10200,10600]');
INSERT INTO show_sources VALUES ('6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', '[{"id":"6b1add4b-fbec-4d9b-9b8e-0d3af7dc7e6a","file":{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/8f7de8ea-20cf-448b-a070-5e3161a21b84/f3df9c49-62ac-4e80-983a-c9a6657ba05e.3da","name":"Opener.3da","sizeBytes":2210},"title":"Opener","firstSet":1,"tempoBpm":120,"tempoChanges":[],"parts":[{"songId":"88f4fac9-3c94-4769-86df-e9893991e24a","importedTitle":"Opener","firstCount":0}],"audio":{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/43347c86-f2c7-47f0-9870-2002af950557.wav","name":"Opener.wav","sizeBytes":844},"sync":{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/64e958c2-03de-4ae0-8389-339e71548b25.snc","name":"Opener.snc","sizeBytes":56,"audioName":"Opener.wav","landingsMs":[1000,1400,1800,2200]},"notices":[]},{"id":"2ba1ee33-5e0d-4aad-a469-cfb3b1e53472","file":{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/eaa9219e-f4d9-48a1-ab15-15d18902d43c.3da","name":"Closer.3da","sizeBytes":752},"title":"Closer","firstSet":5,"tempoBpm":120,"tempoChanges":[{"fromCount":0,"bpm":90}],"parts":[{"songId":"67230b0d-7f34-4933-82a9-e28334f95279","importedTitle":"Closer","firstCount":0}],"audio":null,"sync":null,"notices":[]}]', '[{"path":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/f82d977c-c70f-45ac-818d-d5b5a90e53d7.png","name":"Floor.png","sizeBytes":123,"pictureName":"Floor.png"}]', '[]');
INSERT INTO songs VALUES ('88f4fac9-3c94-4769-86df-e9893991e24a', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 0, 'Opener', '6b1add4b-fbec-4d9b-9b8e-0d3af7dc7e6a', 'shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/43347c86-f2c7-47f0-9870-2002af950557.wav', 0);
INSERT INTO songs VALUES ('67230b0d-7f34-4933-82a9-e28334f95279', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 1, 'Closer', '2ba1ee33-5e0d-4aad-a469-cfb3b1e53472', NULL, 0);
INSERT INTO surfaces VALUES ('88f4fac9-3c94-4769-86df-e9893991e24a', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'football', 160, 84, '{"minX":0,"minY":0,"maxX":160,"maxY":84}', 80, '{"x":0.625,"y":0.625}', '[{"atSteps":0,"kind":"major","name":"goal line","label":"G"},{"atSteps":4,"kind":"minor","name":null,"label":""},{"atSteps":8,"kind":"major","name":"5","label":"5"},{"atSteps":12,"kind":"minor","name":null,"label":""},{"atSteps":16,"kind":"major","name":"10","label":"10"},{"atSteps":20,"kind":"minor","name":null,"label":""},{"atSteps":24,"kind":"major","name":"15","label":"15"},{"atSteps":28,"kind":"minor","name":null,"label":""},{"atSteps":32,"kind":"major","name":"20","label":"20"},{"atSteps":36,"kind":"minor","name":null,"label":""},{"atSteps":40,"kind":"major","name":"25","label":"25"},{"atSteps":44,"kind":"minor","name":null,"label":""},{"atSteps":48,"kind":"major","name":"30","label":"30"},{"atSteps":52,"kind":"minor","name":null,"label":""},{"atSteps":56,"kind":"major","name":"35","label":"35"},{"atSteps":60,"kind":"minor","name":null,"label":""},{"atSteps":64,"kind":"major","name":"40","label":"40"},{"atSteps":68,"kind":"minor","name":null,"label":""},{"atSteps":72,"kind":"major","name":"45","label":"45"},{"atSteps":76,"kind":"minor","name":null,"label":""},{"atSteps":80,"kind":"major","name":"50","label":"50"},{"atSteps":84,"kind":"minor","name":null,"label":""},{"atSteps":88,"kind":"major","name":"45","label":"45"},{"atSteps":92,"kind":"minor","name":null,"label":""},{"atSteps":96,"kind":"major","name":"40","label":"40"},{"atSteps":100,"kind":"minor","name":null,"label":""},{"atSteps":104,"kind":"major","name":"35","label":"35"},{"atSteps":108,"kind":"minor","name":null,"label":""},{"atSteps":112,"kind":"major","name":"30","label":"30"},{"atSteps":116,"kind":"minor","name":null,"label":""},{"atSteps":120,"kind":"major","name":"25","label":"25"},{"atSteps":124,"kind":"minor","name":null,"label":""},{"atSteps":128,"kind":"major","name":"20","label":"20"},{"atSteps":132,"kind":"minor","name":null,"label":""},{"atSteps":136,"kind":"major","name":"15","label":"15"},{"atSteps":140,"kind":"minor","name":null,"label":""},{"atSteps":144,"kind":"major","name":"10","label":"10"},{"atSteps":148,"kind":"minor","name":null,"label":""},{"atSteps":152,"kind":"major","name":"5","label":"5"},{"atSteps":156,"kind":"minor","name":null,"label":""},{"atSteps":160,"kind":"major","name":"goal line","label":"G"}]', '[{"atSteps":0,"kind":"major","name":"front sideline","label":""},{"atSteps":4,"kind":"minor","name":null,"label":""},{"atSteps":8,"kind":"minor","name":null,"label":""},{"atSteps":12,"kind":"minor","name":null,"label":""},{"atSteps":16,"kind":"minor","name":null,"label":""},{"atSteps":20,"kind":"minor","name":null,"label":""},{"atSteps":24,"kind":"minor","name":null,"label":""},{"atSteps":28,"kind":"minor","name":null,"label":""},{"atSteps":28,"kind":"hash","name":"front hash","label":""},{"atSteps":32,"kind":"minor","name":null,"label":""},{"atSteps":36,"kind":"minor","name":null,"label":""},{"atSteps":40,"kind":"minor","name":null,"label":""},{"atSteps":44,"kind":"minor","name":null,"label":""},{"atSteps":48,"kind":"minor","name":null,"label":""},{"atSteps":52,"kind":"minor","name":null,"label":""},{"atSteps":56,"kind":"minor","name":null,"label":""},{"atSteps":56,"kind":"hash","name":"back hash","label":""},{"atSteps":60,"kind":"minor","name":null,"label":""},{"atSteps":64,"kind":"minor","name":null,"label":""},{"atSteps":68,"kind":"minor","name":null,"label":""},{"atSteps":72,"kind":"minor","name":null,"label":""},{"atSteps":76,"kind":"minor","name":null,"label":""},{"atSteps":80,"kind":"minor","name":null,"label":""},{"atSteps":84,"kind":"major","name":"back sideline","label":""}]', NULL, '[]');
INSERT INTO surfaces VALUES ('67230b0d-7f34-4933-82a9-e28334f95279', '6e3d9af4-c19e-4647-9bd2-2c29f3af76fa', 'indoor', 30, 20, '{"minX":0,"minY":0,"maxX":30,"maxY":20}', 15, '{"x":0.6666666666666666,"y":0.6666666666666666}', '[{"atSteps":5,"kind":"major","name":"line 0","label":"0"},{"atSteps":15,"kind":"major","name":"line 1","label":"1"},{"atSteps":25,"kind":"major","name":"line 0","label":"0"}]', '[{"atSteps":0,"kind":"major","name":"line A","label":"A"},{"atSteps":10,"kind":"major","name":"line B","label":"B"},{"atSteps":20,"kind":"major","name":"line C","label":"C"}]', '{"source":"grid","shapes":[{"pictureName":"Floor.png","picturePath":"shows/16fbb873-2ff2-455f-ba13-3cd72b19648f/40f9c689-989a-4e8b-a682-0bf0ba6b5a9e/f82d977c-c70f-45ac-818d-d5b5a90e53d7.png","placements":[{"fromCount":0,"toCount":65535,"center":{"x":15,"y":10},"widthSteps":30,"depthSteps":20,"rotationRadians":0}]}]}', '[]');
INSERT INTO users VALUES ('b4d1f77e-9afa-462d-806f-4c0967e7fc87', '01ccb8a6-316b-4adb-971e-4ca775cc972b@school.example', NULL, '$argon2id$v=19$m=19456,t=2,p=1$woSrJR7iRKPZE/uJAu1eng$f/QAI2bkSrvirEOadzrgQUGrTewZggsTyCfAzt7AxkQ');
INSERT INTO users VALUES ('d66a7c77-0b90-42a5-a4f2-4948118e5f63', 'a4653197-017f-4120-92f8-23ef3c068599@school.example', 'Ana', '$argon2id$v=19$m=19456,t=2,p=1$9vNhQe4P5USTUz9c615YOg$qkvij/M/d9QioMn7dN2DfTw+D22we2ixmj7FE81yj7U');
ALTER TABLE ONLY access_tokens
    ADD CONSTRAINT access_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY custom_views
    ADD CONSTRAINT custom_views_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY deleted_notes
    ADD CONSTRAINT deleted_notes_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY drill_files
    ADD CONSTRAINT drill_files_blob_path_key UNIQUE (blob_path);
ALTER TABLE ONLY drill_files
    ADD CONSTRAINT drill_files_pkey PRIMARY KEY (id);
ALTER TABLE ONLY ensembles
    ADD CONSTRAINT ensembles_invite_code_key UNIQUE (invite_code);
ALTER TABLE ONLY ensembles
    ADD CONSTRAINT ensembles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY loose_files
    ADD CONSTRAINT loose_files_pkey PRIMARY KEY (path);
ALTER TABLE ONLY members
    ADD CONSTRAINT members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY members
    ADD CONSTRAINT members_user_id_key UNIQUE (user_id);
ALTER TABLE ONLY migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY notes
    ADD CONSTRAINT notes_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY performers
    ADD CONSTRAINT performers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY positions
    ADD CONSTRAINT positions_pkey PRIMARY KEY (performer_id);
ALTER TABLE ONLY preferences
    ADD CONSTRAINT preferences_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY retired_sets
    ADD CONSTRAINT retired_sets_pkey PRIMARY KEY (set_id);
ALTER TABLE ONLY rewrites
    ADD CONSTRAINT rewrites_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_refresh_token_hash_key UNIQUE (refresh_token_hash);
ALTER TABLE ONLY sets
    ADD CONSTRAINT sets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY show_sources
    ADD CONSTRAINT show_sources_pkey PRIMARY KEY (drill_file_id);
ALTER TABLE ONLY sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY songs
    ADD CONSTRAINT songs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY surfaces
    ADD CONSTRAINT surfaces_pkey PRIMARY KEY (song_id);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX access_tokens_session_id_idx ON access_tokens USING btree (session_id);
CREATE INDEX drill_files_ensemble_id_idx ON drill_files USING btree (ensemble_id);
CREATE INDEX loose_files_expires_at_idx ON loose_files USING btree (expires_at);
CREATE INDEX members_ensemble_id_idx ON members USING btree (ensemble_id);
CREATE INDEX notes_drill_file_id_idx ON notes USING btree (drill_file_id);
CREATE INDEX notes_set_id_idx ON notes USING btree (set_id);
CREATE INDEX performers_drill_file_id_idx ON performers USING btree (drill_file_id);
CREATE INDEX performers_song_id_idx ON performers USING btree (song_id);
CREATE INDEX positions_drill_file_id_idx ON positions USING btree (drill_file_id);
CREATE INDEX retired_sets_drill_file_id_idx ON retired_sets USING btree (drill_file_id);
CREATE INDEX sessions_user_id_idx ON sessions USING btree (user_id);
CREATE INDEX sets_drill_file_id_idx ON sets USING btree (drill_file_id);
CREATE INDEX sets_song_id_idx ON sets USING btree (song_id);
CREATE INDEX songs_drill_file_id_idx ON songs USING btree (drill_file_id);
CREATE INDEX surfaces_drill_file_id_idx ON surfaces USING btree (drill_file_id);
ALTER TABLE ONLY access_tokens
    ADD CONSTRAINT access_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES sessions(id);
ALTER TABLE ONLY custom_views
    ADD CONSTRAINT custom_views_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY deleted_notes
    ADD CONSTRAINT deleted_notes_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY drill_files
    ADD CONSTRAINT drill_files_ensemble_id_fkey FOREIGN KEY (ensemble_id) REFERENCES ensembles(id);
ALTER TABLE ONLY drill_files
    ADD CONSTRAINT drill_files_uploaded_by_fkey FOREIGN KEY (uploaded_by) REFERENCES users(id);
ALTER TABLE ONLY members
    ADD CONSTRAINT members_ensemble_id_fkey FOREIGN KEY (ensemble_id) REFERENCES ensembles(id);
ALTER TABLE ONLY members
    ADD CONSTRAINT members_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY notes
    ADD CONSTRAINT notes_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY notes
    ADD CONSTRAINT notes_ensemble_id_fkey FOREIGN KEY (ensemble_id) REFERENCES ensembles(id);
ALTER TABLE ONLY notes
    ADD CONSTRAINT notes_set_id_fkey FOREIGN KEY (set_id) REFERENCES sets(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY notes
    ADD CONSTRAINT notes_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY performers
    ADD CONSTRAINT performers_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY performers
    ADD CONSTRAINT performers_song_id_fkey FOREIGN KEY (song_id) REFERENCES songs(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY positions
    ADD CONSTRAINT positions_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY positions
    ADD CONSTRAINT positions_performer_id_fkey FOREIGN KEY (performer_id) REFERENCES performers(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY preferences
    ADD CONSTRAINT preferences_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY retired_sets
    ADD CONSTRAINT retired_sets_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY rewrites
    ADD CONSTRAINT rewrites_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY sets
    ADD CONSTRAINT sets_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY sets
    ADD CONSTRAINT sets_song_id_fkey FOREIGN KEY (song_id) REFERENCES songs(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY show_sources
    ADD CONSTRAINT show_sources_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY sign_in_codes
    ADD CONSTRAINT sign_in_codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id);
ALTER TABLE ONLY songs
    ADD CONSTRAINT songs_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY surfaces
    ADD CONSTRAINT surfaces_drill_file_id_fkey FOREIGN KEY (drill_file_id) REFERENCES drill_files(id);
ALTER TABLE ONLY surfaces
    ADD CONSTRAINT surfaces_song_id_fkey FOREIGN KEY (song_id) REFERENCES songs(id) DEFERRABLE INITIALLY DEFERRED;
