import { describe, expect, test } from "vitest";
import { deletionCost, describeCost } from "@/logic/tags/deletionCosts";
import { describeChildrenMoving, describeDeletion } from "@/logic/tags/tagWording";
import { aLink, aTag, idOf, someTags } from "../../support/builders";
import { openTagAccount } from "./tagAccount";
import { ana, bob, cy, onAnotherPhone, open, peopleIn } from "./threePeople";

describe("deleting", () => {
  const areas = () =>
    open(
      ["Areas", "Areas>East", "Areas>East>Docks", "Areas>East>Docks>Pier", "Areas>West"],
      [
        ["Areas>East", ana],
        ["Areas>East", bob],
        ["Areas>West", bob],
        ["Areas>East>Docks", cy],
        ["Areas>East", onAnotherPhone]
      ]
    );

  test("says which tags move up, and who leaves the parent or is on another phone", async () => {
    const account = await areas();
    const east = account.tree().nodes.get(idOf("Areas>East"));
    const notFound = [{ tagIds: [idOf("Areas>East>Docks")] }];
    const cost = (children) =>
      describeCost(deletionCost(account.index(), notFound, east, children), "it", "“Areas”");

    expect(describeChildrenMoving(account.tree(), east)).toBe(
      "1 tag moves up into “Areas”, with the 1 tag inside it."
    );
    expect(cost("moveUp")).toBe("2 people lose it, and 1 of them will no longer be in “Areas”.");
    expect(cost("delete")).toBe(
      "3 people lose it, and 2 of them will no longer be in “Areas”. " +
        "1 person who is only on another phone will lose it too."
    );
  });

  test("also keeps in the parent someone whose link forwards to the deleted tag", async () => {
    const merged = aTag("Old", { deleted: true, mergedInto: idOf("Areas>East") });
    const account = await openTagAccount({
      tags: [...someTags("Areas", "Areas>East"), merged],
      links: [aLink("Old", ana)],
      contacts: [ana]
    });
    account.remove(idOf("Areas>East"), "delete", true);
    expect(peopleIn(account, "Areas")).toEqual(["Ana"]);
  });

  test("can keep its people in the parent, without widening a filter on it", async () => {
    const account = await areas();
    const before = account.snapshot();
    const { undo } = account.remove(idOf("Areas>East"), "delete", true);

    expect(peopleIn(account, "Areas")).toEqual(["Ana", "Bob", "Cy"]);
    expect(account.linkIds()).toContain(aLink("Areas", onAnotherPhone).id);
    expect(peopleIn(account, "Areas>East")).toEqual([]);
    expect(undo()).toEqual([]);
    expect(account.snapshot()).toEqual(before);
  });

  test("with its children removes every tag and link, and Undo brings all back", async () => {
    const account = await open(
      ["A", "A>B", "A>B>C", "D"],
      [
        ["A", ana],
        ["A>B", bob],
        ["A>B>C", onAnotherPhone],
        ["D", ana]
      ]
    );
    const before = account.snapshot();
    const { undo } = account.remove(idOf("A"), "delete");

    expect(account.outline()).toBe("D");
    expect(account.linkIds()).toEqual([aLink("D", ana).id]);
    expect(undo()).toEqual([]);
    expect(account.snapshot()).toEqual(before);
  });

  test("children that move up take the deleted tag's place", async () => {
    const account = await open(["A", "B", "B>X", "B>Y", "B>B", "C"]);
    account.remove(idOf("B"), "moveUp");
    expect(account.outline()).toBe("A, X, Y, B, C");
  });

  test("a child that meets a namesake is numbered, keeps its people, and is reported", async () => {
    const account = await open(
      ["Clients", "Clients>Hot", "Hot"],
      [
        ["Clients>Hot", ana],
        ["Hot", bob]
      ]
    );
    const clients = account.tree().nodes.get(idOf("Clients"));
    const { renamings } = account.remove(clients.id, "moveUp");

    expect(account.outline()).toBe("Hot (2), Hot");
    expect(peopleIn(account, "Clients>Hot")).toEqual(["Ana"]);
    expect(peopleIn(account, "Hot")).toEqual(["Bob"]);
    expect(describeDeletion(clients, 0, renamings)).toBe(
      "Deleted “Clients”. The name “Hot” was taken, so that tag is now “Hot (2)”."
    );
  });

  test("a numbered name skips numbers in use and still fits the limit", async () => {
    const long = "🎉".repeat(40);
    const account = await open(["P", "P>Hot", "P>Hot (2)", `P>${long}`, "Hot", long]);
    account.remove(idOf("P"), "moveUp");
    expect(account.outline()).toBe(`Hot (3), Hot (2), ${"🎉".repeat(36)} (2), Hot, ${long}`);
  });
});

describe("merging", () => {
  test("joins people and children, and same-named children merge in turn", async () => {
    const account = await open(
      ["Leads", "Leads>hot", "Leads>hot>Today", "Leads>Cold", "Clients", "Clients>Hot"],
      [
        ["Leads", cy],
        ["Leads>hot", ana],
        ["Leads>hot", bob],
        ["Clients>Hot", ana]
      ]
    );
    const outcome = account.merge(idOf("Leads"), idOf("Clients"));

    expect(outcome).toMatchObject({ joinedCount: 1, movedCount: 2 });
    expect(account.outline()).toBe("Clients(Hot(Today), Cold)");
    expect(peopleIn(account, "Clients>Hot")).toEqual(["Ana", "Bob"]);
    expect(peopleIn(account, "Clients")).toEqual(["Ana", "Bob", "Cy"]);
  });

  test("passes on a link that matches nobody on this phone, with its hint", async () => {
    const account = await openTagAccount({
      tags: someTags("A", "B"),
      links: [aLink("A", onAnotherPhone, { nameHint: "hint" })]
    });
    account.merge(idOf("A"), idOf("B"));
    expect(account.records.live("contactTags")).toMatchObject([
      { id: aLink("B", onAnotherPhone).id, nameHint: "hint" }
    ]);
  });

  test("carries a parked link along, never over a live one, and Undo takes it back", async () => {
    const parked = { deleted: true, parked: true };
    const zed = onAnotherPhone;
    const account = await openTagAccount({
      tags: someTags("A", "B"),
      links: [aLink("A", zed, parked), aLink("A", ana, parked), aLink("B", ana)]
    });
    const before = account.snapshot();
    const stored = (link) => account.records.entries("contactTags").get(link.id).record;
    const { undo } = account.merge(idOf("A"), idOf("B"));

    expect(stored(aLink("B", zed))).toMatchObject(parked);
    expect(stored(aLink("A", zed)).parked).toBeUndefined();
    expect(account.linkIds()).toEqual([aLink("B", ana).id]);
    undo();
    expect(account.snapshot()).toEqual(before);
  });

  test("replaces the target's parked link with a live one", async () => {
    const account = await openTagAccount({
      tags: someTags("A", "B"),
      links: [
        aLink("A", onAnotherPhone),
        aLink("B", onAnotherPhone, { deleted: true, parked: true })
      ]
    });
    account.merge(idOf("A"), idOf("B"));
    expect(account.linkIds()).toEqual([aLink("B", onAnotherPhone).id]);
  });

  test("keeps two people whose links have the same key", async () => {
    const account = await openTagAccount({
      tags: someTags("A", "B"),
      links: [aLink("A", ana, { nameHint: "aaa" }), aLink("B", ana, { nameHint: "bbb" })]
    });
    account.merge(idOf("A"), idOf("B"));
    const hints = account.records.live("contactTags").map((link) => link.nameHint);
    expect(hints.sort()).toEqual(["aaa", "bbb"]);
  });

  test("into its parent keeps a child that has the merged tag's name", async () => {
    const account = await open(["A", "A>B", "A>B>B"], [["A>B>B", ana]]);
    account.merge(idOf("A>B"), idOf("A"));
    expect(account.outline()).toBe("A(B)");
    expect(peopleIn(account, "A>B>B")).toEqual(["Ana"]);
  });

  test("into a descendant or itself is refused", async () => {
    const account = await open(["A", "A>B"]);
    expect(account.merge(idOf("A"), idOf("A>B")).message).toBe(
      "“A” can't be merged into “B”, which is inside it."
    );
    expect(account.merge(idOf("A"), idOf("A")).message).toBe("“A” can't be merged into itself.");
  });
});
