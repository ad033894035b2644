export const library = [
  `CREATE TABLE Comic (
    importOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    format TEXT NOT NULL CHECK (format IN ('pdf', 'cbz', 'cbr')),
    status TEXT NOT NULL CHECK (status IN ('unread', 'reading', 'finished')),
    isFavorite INTEGER NOT NULL,
    isSetAside INTEGER NOT NULL,
    isSolid INTEGER NOT NULL,
    pageCount INTEGER NOT NULL CHECK (pageCount > 0),
    currentPage INTEGER NOT NULL,
    pageOffset REAL NOT NULL,
    lastReadAt INTEGER,
    finishedAt INTEGER,
    addedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    directionOverride TEXT CHECK (directionOverride IN ('ltr', 'rtl', 'vertical')),
    title TEXT NOT NULL,
    series TEXT,
    issueNumber TEXT,
    volume INTEGER,
    year INTEGER,
    authors TEXT,
    publisher TEXT,
    originalFileName TEXT NOT NULL,
    filePath TEXT NOT NULL,
    coverPath TEXT NOT NULL,
    fileSizeBytes INTEGER NOT NULL,
    contentHash TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL,
    titleKey TEXT NOT NULL,
    seriesKey TEXT,
    issueKey TEXT,
    placeInSeries TEXT NOT NULL,
    summary TEXT
  )`,
  'CREATE INDEX ComicSearch ON Comic (searchText)',
  'CREATE INDEX ComicByTitle ON Comic (titleKey)',
  'CREATE INDEX ComicByAdded ON Comic (addedAt)',
  'CREATE INDEX ComicByLastRead ON Comic (lastReadAt)',
  'CREATE INDEX ComicByYear ON Comic (year)',
  'CREATE INDEX ComicBySize ON Comic (fileSizeBytes)',
  'CREATE INDEX ComicBySeries ON Comic (seriesKey, placeInSeries)',
  'CREATE INDEX ComicBySeriesDescending ON Comic (seriesKey, volume, issueKey, titleKey)',
  'CREATE INDEX ComicFacets ON Comic (isFavorite, status, format)',
  `CREATE INDEX ComicReading ON Comic (lastReadAt) WHERE status = 'reading'`,
  `CREATE INDEX ComicFinished ON Comic (seriesKey, finishedAt, placeInSeries)
    WHERE status = 'finished'`,
  `CREATE INDEX ComicUnread ON Comic (seriesKey, issueKey, placeInSeries)
    WHERE status = 'unread'`,
  `CREATE INDEX ComicUnderWay ON Comic (seriesKey)
    WHERE status = 'reading' OR isSetAside = 1`,

  `CREATE TABLE Page (
    comicId TEXT NOT NULL REFERENCES Comic (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    entryIndex INTEGER NOT NULL,
    entryName TEXT NOT NULL,
    extractedPath TEXT,
    PRIMARY KEY (comicId, "index")
  ) WITHOUT ROWID`,
  `CREATE TABLE PageSize (
    comicId TEXT NOT NULL REFERENCES Comic (id) ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    PRIMARY KEY (comicId, pageIndex)
  ) WITHOUT ROWID`,
  `CREATE TABLE Bookmark (
    id TEXT NOT NULL PRIMARY KEY,
    comicId TEXT NOT NULL REFERENCES Comic (id) ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL,
    UNIQUE (comicId, pageIndex)
  )`,

  `CREATE TABLE Collection (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  )`,
  `CREATE TABLE CollectionItem (
    collectionId TEXT NOT NULL REFERENCES Collection (id) ON DELETE CASCADE,
    comicId TEXT NOT NULL REFERENCES Comic (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (collectionId, comicId)
  ) WITHOUT ROWID`,
  'CREATE INDEX CollectionItemInOrder ON CollectionItem (collectionId, position)',
  'CREATE INDEX CollectionItemByComic ON CollectionItem (comicId)',
  `CREATE TABLE Tag (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL
  )`,
  `CREATE TABLE ComicTag (
    comicId TEXT NOT NULL REFERENCES Comic (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES Tag (id) ON DELETE CASCADE,
    PRIMARY KEY (comicId, tagId)
  ) WITHOUT ROWID`,
  'CREATE INDEX ComicTagByTag ON ComicTag (tagId)',

  `CREATE TABLE UpNextDismissal (
    seriesKey TEXT NOT NULL PRIMARY KEY,
    lastFinishedAt INTEGER NOT NULL,
    finishedCount INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE TABLE PendingFile (comicId TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',
];
