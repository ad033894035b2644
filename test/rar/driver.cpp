// Serves RarCore to the tests: a line of tab-separated words in, a line of JSON out.
#include <iostream>
#include <sstream>

#include "RarCore.hpp"

namespace rar = panelloft::rar;

static std::string answer(const std::vector<std::string>& words) {
  const auto number = [&](size_t place) { return std::stoull(words.at(place)); };
  if (words.at(0) == "extract") {
    rar::extract(words.at(1), number(2), words.at(3), number(4), number(5));
    return "{}";
  }
  if (words.at(0) == "close") {
    rar::close(words.at(1));
    return "{}";
  }

  const auto listing = rar::list(words.at(1), number(2), number(3));
  std::ostringstream json;
  json << std::boolalpha << R"({"isSolid":)" << listing.isSolid << R"(,"entries":[)";
  for (const auto& entry : listing.entries) {
    json << (&entry == listing.entries.data() ? "" : ",") << R"({"name":")" << std::hex;
    for (const char byte : entry.name) json << (byte >> 4 & 15) << (byte & 15);
    json << std::dec << R"(","size":)" << entry.size << R"(,"isFolder":)" << entry.isFolder << R"(,"isEncrypted":)"
         << entry.isEncrypted << "}";
  }
  return json.str() + "]}";
}

int main() {
  for (std::string line; std::getline(std::cin, line);) {
    std::vector<std::string> words;
    std::istringstream request(line);
    for (std::string word; std::getline(request, word, '\t');) words.push_back(word);
    try {
      std::cout << answer(words) << std::endl;
    } catch (const std::runtime_error& error) {
      std::cout << R"({"error":")" << error.what() << R"("})" << std::endl;
    }
  }
}
