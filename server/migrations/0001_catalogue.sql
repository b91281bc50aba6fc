CREATE TYPE "public"."field_type" AS ENUM('string', 'number', 'date');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('READ', 'WRITE', 'ADMIN', 'OWNER');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('pending', 'accepted', 'revoked');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT 'Collector' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"owner_role" "role" DEFAULT 'OWNER' NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"level_labels" text[] DEFAULT '{}' NOT NULL,
	"color" text DEFAULT 'sage' NOT NULL,
	"icon" text DEFAULT 'archive' NOT NULL,
	"item_count" integer DEFAULT 0 NOT NULL,
	"max_item_length" integer DEFAULT 2000 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"restored_revision" bigint DEFAULT 0 NOT NULL,
	"restored_updated_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "collections_owner_role" CHECK ("collections"."owner_role" = 'OWNER')
);
--> statement-breakpoint
CREATE TABLE "containers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"collection_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"revision" bigint NOT NULL,
	"session_id" uuid,
	"other_session_revision" bigint DEFAULT 0 NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deletion_id" uuid
);
--> statement-breakpoint
CREATE TABLE "field_defs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"collection_id" uuid NOT NULL,
	"label" text NOT NULL,
	"type" "field_type" NOT NULL,
	"mandatory" boolean DEFAULT false NOT NULL,
	"show_in_list" boolean DEFAULT false NOT NULL,
	"searchable" boolean DEFAULT true NOT NULL,
	"format" text DEFAULT '' NOT NULL,
	"position" integer NOT NULL,
	"is_members_only" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"collection_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_collection_id_user_id_pk" PRIMARY KEY("collection_id","user_id"),
	CONSTRAINT "memberships_role" UNIQUE("collection_id","user_id","role")
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"collection_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "watches_collection_id_user_id_pk" PRIMARY KEY("collection_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "field_values" (
	"item_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"container_id" uuid NOT NULL,
	"text_value" text,
	"number_value" numeric,
	"date_value" date,
	"text_sort_key" text COLLATE "C",
	CONSTRAINT "field_values_item_id_field_id_pk" PRIMARY KEY("item_id","field_id")
);
--> statement-breakpoint
CREATE TABLE "item_tags" (
	"item_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	CONSTRAINT "item_tags_item_id_tag_id_pk" PRIMARY KEY("item_id","tag_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"collection_id" uuid NOT NULL,
	"container_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"qty_held" integer NOT NULL,
	"qty_wanted" integer NOT NULL,
	"position" integer NOT NULL,
	"barcode" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_by" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"revision" bigint NOT NULL,
	"session_id" uuid,
	"other_session_revision" bigint DEFAULT 0 NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deletion_id" uuid,
	"field_values" json NOT NULL,
	"tags" json NOT NULL,
	"photos" json DEFAULT '[]'::json NOT NULL,
	"name_sort_key" text COLLATE "C" NOT NULL,
	"search_text" text NOT NULL,
	"public_search_text" text
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL,
	"collection_id" uuid NOT NULL,
	"storage_key" text,
	"source_url" text,
	"position" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collection_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "barcode_lookups" (
	"product_key" text NOT NULL,
	"source_name" text NOT NULL,
	"product" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "barcode_lookups_product_key_source_name_pk" PRIMARY KEY("product_key","source_name")
);
--> statement-breakpoint
CREATE TABLE "barcode_source_pauses" (
	"source_name" text PRIMARY KEY NOT NULL,
	"resumes_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_owners" (
	"user_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "hidden_owners_user_id_owner_id_pk" PRIMARY KEY("user_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collection_id" uuid NOT NULL,
	"email" text NOT NULL,
	"status" "invite_status" DEFAULT 'pending' NOT NULL,
	"invited_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watcher_notifications" (
	"collection_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "watcher_notifications_collection_id_user_id_pk" PRIMARY KEY("collection_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"collection_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"user_id" uuid,
	"kind" text NOT NULL,
	"subject_id" uuid,
	"subject_name" text NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"item_count" integer NOT NULL,
	"changes" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "activities_collection_id_revision_pk" PRIMARY KEY("collection_id","revision")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"acknowledgement" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "server_state_single_row" CHECK ("server_state"."id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"collection_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	"table_name" text NOT NULL,
	CONSTRAINT "tombstones_collection_id_revision_id_pk" PRIMARY KEY("collection_id","revision","id")
);
--> statement-breakpoint
CREATE TABLE "drive_backups" (
	"collection_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"folder_id" text,
	"is_weekly" boolean DEFAULT false NOT NULL,
	"exported_revision" bigint DEFAULT -1 NOT NULL,
	"exported_at" timestamp (3) with time zone,
	CONSTRAINT "drive_backups_collection_id_user_id_pk" PRIMARY KEY("collection_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "drive_connections" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_refresh_token" text,
	"connected_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collection_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"status" text NOT NULL,
	"error" text,
	"is_automatic" boolean NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"status" text NOT NULL,
	"staged_table" jsonb,
	"run_id" uuid,
	"collection_id" uuid,
	"progress" real DEFAULT 0 NOT NULL,
	"report" jsonb,
	"problem" jsonb,
	"heartbeat_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_owner_membership" FOREIGN KEY ("id","owner_id","owner_role") REFERENCES "public"."memberships"("collection_id","user_id","role") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "containers" ADD CONSTRAINT "containers_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "containers" ADD CONSTRAINT "containers_parent_id_containers_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."containers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_defs" ADD CONSTRAINT "field_defs_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_container_id_containers_id_fk" FOREIGN KEY ("container_id") REFERENCES "public"."containers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_owners" ADD CONSTRAINT "hidden_owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_owners" ADD CONSTRAINT "hidden_owners_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watcher_notifications" ADD CONSTRAINT "watcher_notifications_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watcher_notifications" ADD CONSTRAINT "watcher_notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_backups" ADD CONSTRAINT "drive_backups_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_backups" ADD CONSTRAINT "drive_backups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drive_connections" ADD CONSTRAINT "drive_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_logs" ADD CONSTRAINT "export_logs_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_logs" ADD CONSTRAINT "export_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "collections_owner_id_index" ON "collections" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "collections_updated_at_id_index" ON "collections" USING btree ("updated_at","id") WHERE "collections"."is_public";--> statement-breakpoint
CREATE INDEX "containers_collection_id_revision_id_index" ON "containers" USING btree ("collection_id","revision","id");--> statement-breakpoint
CREATE INDEX "containers_parent_id_position_index" ON "containers" USING btree ("parent_id","position");--> statement-breakpoint
CREATE INDEX "containers_deletion_id_index" ON "containers" USING btree ("deletion_id") WHERE "containers"."deletion_id" is not null;--> statement-breakpoint
CREATE INDEX "field_defs_collection_id_index" ON "field_defs" USING btree ("collection_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_single_owner" ON "memberships" USING btree ("collection_id") WHERE "memberships"."role" = 'OWNER';--> statement-breakpoint
CREATE INDEX "watches_user_id_index" ON "watches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "field_values_sort_index" ON "field_values" USING btree ("field_id","container_id","number_value","date_value","text_sort_key");--> statement-breakpoint
CREATE INDEX "item_tags_tag_id_index" ON "item_tags" USING btree ("tag_id");--> statement-breakpoint
CREATE INDEX "items_collection_id_revision_id_index" ON "items" USING btree ("collection_id","revision","id");--> statement-breakpoint
CREATE INDEX "items_collection_id_name_sort_key_index" ON "items" USING btree ("collection_id","name_sort_key");--> statement-breakpoint
CREATE INDEX "items_container_id_position_deleted_at_index" ON "items" USING btree ("container_id","position","deleted_at");--> statement-breakpoint
CREATE INDEX "items_deletion_id_index" ON "items" USING btree ("deletion_id") WHERE "items"."deletion_id" is not null;--> statement-breakpoint
CREATE INDEX "items_search_text_index" ON "items" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "photos_item_id_index" ON "photos" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "photos_collection_id_index" ON "photos" USING btree ("collection_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_collection_id_key_index" ON "tags" USING btree ("collection_id","key");--> statement-breakpoint
CREATE INDEX "hidden_owners_owner_id_index" ON "hidden_owners" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "invites_collection_id_index" ON "invites" USING btree ("collection_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_single_pending" ON "invites" USING btree ("email","collection_id") WHERE "invites"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_devices_session_id_index" ON "push_devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "watcher_notifications_user_id_index" ON "watcher_notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activities_item_ids_index" ON "activities" USING gin ("item_ids");--> statement-breakpoint
CREATE INDEX "drive_backups_user_id_index" ON "drive_backups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "export_logs_collection_id_user_id_at_index" ON "export_logs" USING btree ("collection_id","user_id","at");--> statement-breakpoint
CREATE INDEX "export_logs_user_id_index" ON "export_logs" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "export_logs_single_run" ON "export_logs" USING btree ("collection_id","user_id") WHERE "export_logs"."status" = 'running';--> statement-breakpoint
CREATE INDEX "imports_user_id_index" ON "imports" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "imports_single_run" ON "imports" USING btree ("collection_id") WHERE "imports"."status" = 'running';