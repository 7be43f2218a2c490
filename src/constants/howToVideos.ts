interface VideoScript {
  group: string;
  title: string;
  /** Each is a caption in the video and a line under it. The recorder acts it out by its key. */
  steps: Record<string, string>;
}

/** A how-to video is a band of captions above the app's screen. `scale` is pixels to the point. */
export const VIDEO_FRAME = {
  width: 400,
  captionHeight: 88,
  screenHeight: 720,
  scale: 2
} as const;

const CONFIRM_EACH = "Send each text in your phone’s own message sheet. This one is a stand-in.";

/** In the library's order. After a change here, record again with `npm run videos -- <id>`. */
export const VIDEO_SCRIPTS = {
  "tag-people": {
    group: "Tags",
    title: "Tag people",
    steps: {
      select: "In Contacts, tap Tag your first people. Next time, tap Select.",
      tick: "Tick the people you want, or drag along the ticks.",
      name: "Tap Add tags and type a name. A slash puts one tag inside another.",
      save: "Tap Create, then Save tags. They all have it now."
    }
  },
  "nest-tags": {
    group: "Tags",
    title: "Put a tag inside another",
    steps: {
      menu: "In Tags, tap the three dots beside the broader tag, then Add tag inside.",
      name: "Name the narrower tag, then tap Save.",
      people: "To fill it, tap its three dots, then Add people.",
      result: "They now count in the tags above it too."
    }
  },
  "move-tag": {
    group: "Tags",
    title: "Move a tag",
    steps: {
      inside: "In Tags, drag a tag by its handle onto another to put it inside.",
      between: "Drop a tag between two rows to change the order.",
      menu: "Or tap a tag’s three dots and choose where it moves to."
    }
  },
  "merge-tags": {
    group: "Tags",
    title: "Merge two tags",
    steps: {
      menu: "In Tags, tap the three dots beside the tag you no longer need.",
      target: "Tap Merge into… and choose the tag to keep.",
      merge: "Read what will change, then tap Merge tags.",
      result: "The tag you kept now holds the people of both."
    }
  },
  "delete-tag": {
    group: "Tags",
    title: "Delete a tag, and undo it",
    steps: {
      menu: "In Tags, tap the three dots beside the tag, then Delete.",
      children: "Choose what happens to the tags inside. No contact is deleted.",
      bar: "Undo shows for a few seconds.",
      undo: "After that, the curved arrow takes back your last 20 changes, one at a time."
    }
  },
  "drill-down": {
    group: "Filters",
    title: "Drill down through tags",
    steps: {
      filter: "In Contacts, tap a tag. It finds everyone in the tags inside it too.",
      down: "Those tags now appear beside it, with their counts. Tap one to narrow the list.",
      up: "Tap the arrow to go back up a level.",
      clear: "Tap the crossed-out funnel to see everyone again."
    }
  },
  "all-or-any": {
    group: "Filters",
    title: "Match all tags or any",
    steps: {
      choose: "In Contacts, tap Filter, tick two tags and tap Done.",
      all: "With All, you see only the people who have both.",
      any: "Tap Any to see everyone who has at least one of them."
    }
  },
  "leave-out-tag": {
    group: "Filters",
    title: "Leave a tag out",
    steps: {
      include: "In Contacts, tap Filter and tick the tag you want.",
      leaveOut: "Tap the minus beside the tag you want to leave out.",
      result: "Tap Done. The line above the list says who is left."
    }
  },
  "text-a-tag": {
    group: "Sending",
    title: "Text everyone in a tag",
    steps: {
      filter: "In Contacts, choose a tag and tap Text filtered.",
      write: "Write once. {First Name} becomes each one’s name.",
      preview: "Tap Preview, check the texts, then tap Send.",
      send: CONFIRM_EACH,
      summary: "On Android, say whether each one went. A summary comes last."
    }
  },
  "edit-one-text": {
    group: "Sending",
    title: "Check and change each text",
    steps: {
      preview: "Tap Preview to see exactly what each person will get.",
      check: "Warnings are under To check. For odd greetings, tap Fix all.",
      edit: "Tap a text to change it for just that person, then tap Done.",
      leaveOut: "To skip someone this time, tap Leave out."
    }
  },
  "large-tag": {
    group: "Sending",
    title: "Text a tag of over 200",
    steps: {
      preview: "Write to a tag of up to 2,000 people, and tap Preview.",
      start: "Tap Send. You send each text yourself, in batches of 200.",
      summary: "After each batch, the summary says how many are left.",
      later: "Go on now, or tap Finish later. The rest wait, even if the app closes.",
      next: "In Send, tap Send next 200 when you are ready."
    }
  },
  "do-not-text": {
    group: "Sending",
    title: "Put someone on Do not text",
    steps: {
      turnOn: "When someone asks you to stop, open their page and turn on Do not text.",
      row: "Contacts marks them, and they keep their tags.",
      preview: "Every send now leaves them out, and Preview says so.",
      list: "Settings has the whole list, where you can remove a number."
    }
  },
  "pick-people": {
    group: "Sending",
    title: "Choose people by name",
    steps: {
      open: "Open Send and tap Choose people.",
      tick: "Tick each person. Search to find someone further down.",
      done: "Tap Done. The message goes to just these people.",
      write: "Write to them, then tap Preview."
    }
  },
  "group-text": {
    group: "Sending",
    title: "Send one group text",
    steps: {
      write: "In Send, choose the people and write without placeholders.",
      mode: "Tap Group. Everyone will see each other’s numbers.",
      preview: "Tap Preview, then Send group text.",
      send: "Your phone’s message sheet opens once, for all. This one is a stand-in."
    }
  },
  "finish-later": {
    group: "Sending",
    title: "Stop now and finish later",
    steps: {
      start: CONFIRM_EACH,
      stop: "To pause, tap Stop. On iPhone, cancel the sheet first, and tap within 3 seconds.",
      leave: "Tap Finish later. Your place is kept, even if the app closes.",
      resume: "In Send, tap Open paused batch, then Resume.",
      retry: "At the end, Try again offers any text that you didn’t send."
    }
  },
  "send-history": {
    group: "Sending",
    title: "Review and try again",
    steps: {
      open: "Open Send and tap History.",
      batch: "Tap a batch to see what came of each text.",
      retry: "Tap Try again, then Resume, to text only those who were missed.",
      send: CONFIRM_EACH
    }
  },
  "save-template": {
    group: "Templates",
    title: "Save a template",
    steps: {
      open: "Open Templates and tap New template.",
      title: "Give it a title.",
      write: "Write the message, with a placeholder for the name.",
      save: "Check the sample, choose a category and save it."
    }
  },
  "use-template": {
    group: "Templates",
    title: "Send from a template",
    steps: {
      use: "In Templates, tap Use beside the message.",
      people: "Send opens with it filled in. Choose who it is for.",
      preview: "Tap Preview. Each text has that person’s own details."
    }
  },
  "file-templates": {
    group: "Templates",
    title: "Organize templates",
    steps: {
      drag: "In Templates, drag one by its handle to change the order.",
      open: "Tap Categories, then New category.",
      name: "Name it, and tap Save category.",
      move: "Go back, tap a template’s three dots, and move it there."
    }
  },
  "find-contact": {
    group: "Contacts",
    title: "Find and tag one person",
    steps: {
      rail: "In Contacts, slide along the letters to jump through the list.",
      search: "Or search for any part of a name, company or number.",
      open: "Tap the person to text, call or email them.",
      tag: "Tap Add tags, tick the ones that fit, then tap Save tags."
    }
  },
  "add-contact": {
    group: "Contacts",
    title: "Add a new contact",
    steps: {
      open: "In Contacts, tap the plus.",
      fill: "Type their name and number.",
      tag: "Tap Add tags to tag them now.",
      save: "Tap Save to add them to your phone. On Android, save in its form too.",
      newest: "Back in Contacts, tap A–Z at the top to put the newest first."
    }
  }
} as const satisfies Record<string, VideoScript>;

export type VideoId = keyof typeof VIDEO_SCRIPTS;

export interface HowToVideo extends VideoScript {
  id: VideoId;
}

export const HOW_TO_VIDEOS: readonly HowToVideo[] = Object.entries(VIDEO_SCRIPTS).map(
  ([id, script]) => ({ id: id as VideoId, ...script })
);
