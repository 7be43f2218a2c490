interface VideoScript {
  group: string;
  title: string;
  /** Each is a caption in the video and a line under it. The recorder acts it out by its key. */
  steps: Record<string, string>;
}

const CONFIRM_EACH = "Send each text in your phone’s own message sheet. This one is a stand-in.";

/** In the library's order. After a change here, record again with `npm run videos -- <id>`. */
export const VIDEO_SCRIPTS = {
  "create-tag": {
    group: "Tags",
    title: "Create a tag",
    steps: {
      open: "Open Tags and tap New tag.",
      name: "Name it after people you text together.",
      save: "Tap Save. The tag is ready for its first people."
    }
  },
  "tag-one-person": {
    group: "Tags",
    title: "Tag one person",
    steps: {
      open: "In Contacts, tap the person.",
      add: "Tap Add tags.",
      choose: "Tick every tag that fits, then tap Save tags.",
      remove: "To take a tag off again, tap it."
    }
  },
  "tag-many-people": {
    group: "Tags",
    title: "Tag many people at once",
    steps: {
      select: "In Contacts, tap Select.",
      tick: "Tick the people you want.",
      choose: "Tap Add tags, and tick a tag.",
      save: "Tap Save tags. They all have it now."
    }
  },
  "nest-tags": {
    group: "Tags",
    title: "Put a tag inside another",
    steps: {
      menu: "In Tags, tap the three dots beside the broader tag.",
      add: "Tap Add tag inside.",
      name: "Name the narrower tag, then tap Save.",
      result: "Whoever gets the new tag also counts in the tags above it."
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
      undo: "Changed your mind? Tap Undo, and it is all back."
    }
  },
  "filter-by-tag": {
    group: "Filters",
    title: "See everyone in a tag",
    steps: {
      filter: "In Contacts, tap a tag above the list.",
      nested: "A broad tag also finds the people in every tag inside it.",
      clear: "Tap the cross to see everyone again.",
      fromTags: "Tapping a tag in Tags shows its people too."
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
      leaveOut: "Tap Leave out beside the tag you want to skip.",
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
    title: "Change one person’s text",
    steps: {
      preview: "Tap Preview to see exactly what each person will get.",
      edit: "Tap Edit on a card, and change the words.",
      done: "Tap Done. Only that person’s text has changed.",
      leaveOut: "To skip someone this time, tap Leave out."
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
      stop: "To pause, tap Stop. On iPhone, where the sheet covers it, leave the app.",
      cancel: "Cancel the open text. It waits with the rest.",
      leave: "Tap Finish later. Your place is kept, even if the app closes.",
      resume: "In Send, tap Open paused batch, then Resume."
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
    title: "Organise templates",
    steps: {
      drag: "In Templates, drag one by its handle to change the order.",
      open: "Tap Categories, then New category.",
      name: "Name it, and tap Save category.",
      move: "Go back, tap a template’s three dots, and move it there."
    }
  },
  "find-contact": {
    group: "Contacts",
    title: "Find someone fast",
    steps: {
      rail: "In Contacts, slide along the letters to jump through the list.",
      search: "Or search for part of a name, company or number.",
      open: "Tap the person to text, call or email them."
    }
  },
  "add-contact": {
    group: "Contacts",
    title: "Add a new contact",
    steps: {
      open: "In Contacts, tap the plus.",
      fill: "Type their name and number.",
      save: "Tap Save. They go into your phone’s own address book.",
      newest: "Back in Contacts, tap Date added to see the newest first."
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
