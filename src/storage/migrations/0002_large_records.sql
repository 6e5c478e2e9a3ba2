/* Changes no table. It raises user_version, because older apps cannot search large records. */
